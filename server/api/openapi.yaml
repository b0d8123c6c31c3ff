# Code generated from api/spec/*.yaml by api/bundle. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Nightjar API
  version: 0.1.0
  description: |
    Money is integer euro cents, times are RFC 3339 instants and IDs are UUIDs. Every refusal is an
    `ErrorBody`. `x-roles` lists the roles that may call an operation; `public` needs no token. A
    response with an `X-Renewed-Token` header carries the bearer token to use from then on.
security:
  - bearerToken: []
components:
  securitySchemes:
    bearerToken: {type: http, scheme: bearer, bearerFormat: JWT}
  parameters:
    PathId: {name: id, in: path, required: true, schema: {type: string, format: uuid}}
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: Created once per user action and reused on every retry of it.
      schema: {type: string, format: uuid}
    Version:
      name: version
      in: query
      required: true
      description: The version that the edit is based on. A stale one gets `EDIT_CONFLICT`.
      schema: {type: integer, minimum: 1, maximum: 1000000000}
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: {type: string, maxLength: 100}
    Search:
      name: search
      in: query
      schema: {type: string, maxLength: 100}
    NightDate:
      name: date
      in: query
      description: The day on which the night begins, as YYYY-MM-DD. The default is the current night.
      schema: {type: string, pattern: '^2[0-9]{3}-[0-9]{2}-[0-9]{2}$', maxLength: 10}
  responses:
    Refusal:
      description: The request was refused and changed nothing.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ErrorBody'}
  schemas:
    ErrorCode:
      type: string
      enum:
        - VALIDATION_FAILED
        - UNAUTHENTICATED
        - FORBIDDEN
        - NOT_FOUND
        - BODY_TOO_LARGE
        - RATE_LIMITED
        - INTERNAL_ERROR
        - EDIT_CONFLICT
        - IDEMPOTENCY_KEY_REUSED
        - PROFILE_REQUIRED
        - UNDER_AGE
        - INSUFFICIENT_BALANCE
        - INSUFFICIENT_COINS
        - WALLET_BLOCKED
        - QR_INVALID
        - QR_EXPIRED
        - EVENT_CANCELLED
        - EVENT_ENDED
        - EVENT_STARTED
        - OTP_INVALID
        - MAIL_UNAVAILABLE
        - BIRTH_DATE_LOCKED
        - LAST_ADMIN
        - DELETION_BLOCKED
        - BALANCE_NOT_FORFEITED
        - REWARD_COST_CHANGED
        - REWARD_UNAVAILABLE
        - REWARD_IN_USE
        - VOUCHER_USED
        - OWN_VOUCHER
        - NO_GUESSES_LEFT
        - ROUND_CLOSED
        - ROUND_NOT_STARTED
        - ROUND_OVERLAP
        - ROUND_HAS_GUESSES
        - PAY_CODE_USED
        - ALREADY_REVERSED
        - NOT_REVERSIBLE
        - REVERSAL_WINDOW_EXPIRED
        - COINS_ALREADY_SPENT
        - DJ_HAS_UPCOMING_SETS
        - ADMISSION_NOT_STARTED
        - NOT_CHECKED_IN
        - EVENT_TOO_LONG
        - EVENT_HAS_SALES
        - EVENT_HAS_VIP_BOOKINGS
        - STOCK_BELOW_SOLD
        - TICKET_TYPE_HAS_SALES
        - SLOT_OUTSIDE_EVENT
        - SLOT_OVERLAP
        - IMAGE_TOO_LARGE
        - IMAGE_UNSUPPORTED
        - IMAGE_CORRUPT
        - IMAGE_NOT_FOUND
        - SERVICE_UNAVAILABLE
        - SOLD_OUT
        - INSUFFICIENT_STOCK
        - PRICE_CHANGED
        - MAX_PER_ORDER_EXCEEDED
        - SALE_NOT_STARTED
        - SALE_ENDED
        - CARD_PAYMENT_UNAVAILABLE
        - STORE_UNREACHABLE
        - PURCHASE_PENDING
        - RECEIPT_INVALID
        - RECEIPT_ORDER_MISMATCH
        - ORDER_ALREADY_PAID
        - ORDER_NOT_PAID
        - ORDER_ALREADY_REFUNDED
        - TOPUP_NOT_REFUNDABLE
        - NOT_SOLD_OUT
        - GUEST_NOT_REGISTERED
        - DRAFT_NOT_CANCELLABLE
        - TICKET_NOT_ACTIVE
        - TICKET_CHECKED_IN
        - TRANSFER_TO_SELF
        - TRANSFER_PENDING
        - TRANSFER_ALREADY_ACCEPTED
        - VENUE_IN_USE
        - VIP_AREA_IN_USE
        - VIP_AREA_UNAVAILABLE
        - VIP_BOOKING_CLOSED
        - VIP_BOOKING_NOT_CONFIRMED
        - VIP_CAPACITY_BELOW_PARTY
        - VIP_PARTY_TOO_LARGE
        - VIP_REFUND_CHANGED
        - VIP_REQUEST_EXISTS
        - OWN_WALLET
        - WALLET_CLOSED
        - WALLET_EMPTY
        - WALLET_NOT_BLOCKED
      x-enum-varnames:
        - ValidationFailed
        - Unauthenticated
        - Forbidden
        - NotFound
        - BodyTooLarge
        - RateLimited
        - InternalError
        - EditConflict
        - IdempotencyKeyReused
        - ProfileRequired
        - UnderAge
        - InsufficientBalance
        - InsufficientCoins
        - WalletBlocked
        - QrInvalid
        - QrExpired
        - EventCancelled
        - EventEnded
        - EventStarted
        - OtpInvalid
        - MailUnavailable
        - BirthDateLocked
        - LastAdmin
        - DeletionBlocked
        - BalanceNotForfeited
        - RewardCostChanged
        - RewardUnavailable
        - RewardInUse
        - VoucherUsed
        - OwnVoucher
        - NoGuessesLeft
        - RoundClosed
        - RoundNotStarted
        - RoundOverlap
        - RoundHasGuesses
        - PayCodeUsed
        - AlreadyReversed
        - NotReversible
        - ReversalWindowExpired
        - CoinsAlreadySpent
        - DjHasUpcomingSets
        - AdmissionNotStarted
        - NotCheckedIn
        - EventTooLong
        - EventHasSales
        - EventHasVipBookings
        - StockBelowSold
        - TicketTypeHasSales
        - SlotOutsideEvent
        - SlotOverlap
        - ImageTooLarge
        - ImageUnsupported
        - ImageCorrupt
        - ImageNotFound
        - ServiceUnavailable
        - SoldOut
        - InsufficientStock
        - PriceChanged
        - MaxPerOrderExceeded
        - SaleNotStarted
        - SaleEnded
        - CardPaymentUnavailable
        - StoreUnreachable
        - PurchasePending
        - ReceiptInvalid
        - ReceiptOrderMismatch
        - OrderAlreadyPaid
        - OrderNotPaid
        - OrderAlreadyRefunded
        - TopupNotRefundable
        - NotSoldOut
        - GuestNotRegistered
        - DraftNotCancellable
        - TicketNotActive
        - TicketCheckedIn
        - TransferToSelf
        - TransferPending
        - TransferAlreadyAccepted
        - VenueInUse
        - VipAreaInUse
        - VipAreaUnavailable
        - VipBookingClosed
        - VipBookingNotConfirmed
        - VipCapacityBelowParty
        - VipPartyTooLarge
        - VipRefundChanged
        - VipRequestExists
        - OwnWallet
        - WalletClosed
        - WalletEmpty
        - WalletNotBlocked
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: {$ref: '#/components/schemas/ErrorCode'}
        message: {type: string}
        fields:
          type: object
          description: The reason per invalid field.
          additionalProperties: {type: string}
          x-go-type-skip-optional-pointer: true
    Role:
      type: string
      enum: [guest, door, cashier, admin]
    PaymentMethod:
      type: string
      enum: [card, wallet, complimentary]
    Image:
      type: object
      description: The paths are relative to the API's address.
      required: [id, path, thumbnailPath]
      properties:
        id: {type: string, format: uuid}
        path: {type: string}
        thumbnailPath: {type: string}
    EventStatus:
      type: string
      enum: [draft, published, cancelled]
    EventSummary:
      type: object
      required: [id, title, status, doorsAt, startsAt, endsAt, venueId, venueName, timeZone]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        status: {$ref: '#/components/schemas/EventStatus'}
        flyer: {$ref: '#/components/schemas/Image'}
        doorsAt: {type: string, format: date-time}
        startsAt: {type: string, format: date-time}
        endsAt: {type: string, format: date-time}
        venueId: {type: string, format: uuid}
        venueName: {type: string}
        timeZone: {type: string, description: The IANA zone of the venue.}
    QrPayloadSeries:
      type: object
      description: |
        Consecutive signed payloads. Payload `i` is `{prefix}.{timestamp}.{mac}`, where `timestamp`
        is `firstTimestamp + i * stepSeconds` and `mac` is the `i`-th run of 22 characters in `macs`.
      required: [prefix, firstTimestamp, stepSeconds, macs]
      properties:
        prefix: {type: string}
        firstTimestamp: {type: integer, format: int64, description: Unix time in seconds.}
        stepSeconds: {type: integer}
        macs: {type: string}
    QrPayloads:
      type: object
      required: [serverTime, series]
      properties:
        serverTime: {type: string, format: date-time}
        series:
          type: array
          items: {$ref: '#/components/schemas/QrPayloadSeries'}
    OtpRequestInput:
      type: object
      required: [email]
      properties:
        email: {type: string, maxLength: 254}
        deviceToken: {type: string, maxLength: 100}
    OtpVerificationInput:
      type: object
      required: [email, otpCode]
      properties:
        email: {type: string, maxLength: 254}
        otpCode: {type: string, maxLength: 32, description: White space is ignored.}
        deviceToken: {type: string, maxLength: 100}
    Session:
      type: object
      required: [token, deviceToken, user]
      properties:
        token: {type: string}
        deviceToken:
          type: string
          description: |
            Kept across sign-outs and sent with later sign-ins. It gives this phone its own
            allowance of codes and attempts, which a stranger cannot use up.
        user: {$ref: "#/components/schemas/User"}
    User:
      type: object
      description: The profile is complete when `birthDate` is set.
      required: [id, email, displayName, role, createdAt]
      properties:
        id: {type: string, format: uuid}
        email: {type: string}
        displayName: {type: string}
        birthDate: {type: string, format: date}
        role: {$ref: "#/components/schemas/Role"}
        createdAt: {type: string, format: date-time}
    ProfileInput:
      type: object
      required: [displayName]
      properties:
        displayName: {type: string, pattern: '\S', maxLength: 60}
        birthDate: {type: string, format: date, maxLength: 10}
    DeletionBlocker:
      type: string
      description: |
        `upcomingPurchase` is a paid order for an upcoming event, whoever holds its tickets.
        `pendingPayment` is a card payment or a refund in progress.
      enum: [upcomingTicket, openBooking, upcomingPurchase, pendingPayment, walletShortfall, lastAdmin]
    AccountDeletion:
      type: object
      required: [blockers, balanceCents, coinBalance]
      properties:
        blockers: {type: array, items: {$ref: "#/components/schemas/DeletionBlocker"}}
        balanceCents: {type: integer}
        coinBalance: {type: integer}
    AdminUser:
      type: object
      required: [id, email, displayName, role, createdAt, balanceCents, coinBalance, shortfallCents]
      properties:
        id: {type: string, format: uuid}
        email: {type: string}
        displayName: {type: string, description: Empty until the profile is set up.}
        birthDate: {type: string, format: date}
        role: {$ref: "#/components/schemas/Role"}
        createdAt: {type: string, format: date-time}
        balanceCents: {type: integer}
        coinBalance: {type: integer}
        shortfallCents: {type: integer, description: A positive value blocks the wallet.}
    AdminUserPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: "#/components/schemas/AdminUser"}}
        nextCursor: {type: string}
    RoleInput:
      type: object
      required: [role]
      properties:
        role: {$ref: "#/components/schemas/Role"}
    BirthDateInput:
      type: object
      required: [birthDate]
      properties:
        birthDate: {type: string, format: date, maxLength: 10}
    AuditAction:
      type: string
      enum:
        - roleChanged
        - birthDateCorrected
        - transactionReversed
        - walletPaidOut
        - walletShortfall
        - walletUnblocked
        - orderRefunded
        - eventCancelled
        - complimentaryIssued
        - manualCheckIn
        - checkInUndone
    AuditUser:
      type: object
      required: [id, name, isDeleted]
      properties:
        id: {type: string, format: uuid}
        name: {type: string, description: "The display name, or else the address. Empty for a deleted account."}
        isDeleted: {type: boolean}
    AuditEntry:
      type: object
      description: "`actor` is omitted for a change made from the command line or by a store."
      required: [id, action, detail, createdAt]
      properties:
        id: {type: string, format: uuid}
        action: {$ref: "#/components/schemas/AuditAction"}
        actor: {$ref: "#/components/schemas/AuditUser"}
        subject: {$ref: "#/components/schemas/AuditUser"}
        detail: {type: string}
        createdAt: {type: string, format: date-time}
    AuditEntryPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: "#/components/schemas/AuditEntry"}}
        nextCursor: {type: string}
    RewardIcon:
      type: string
      enum: [cloakroom, drink, fastLane, ticket, merchandise, gift]
    RewardInput:
      type: object
      required: [title, icon, coinCost, isActive]
      properties:
        title: {type: string, pattern: '\S', maxLength: 80}
        icon: {$ref: '#/components/schemas/RewardIcon'}
        coinCost: {type: integer, minimum: 1, maximum: 1000000}
        isActive: {type: boolean}
    Reward:
      type: object
      required: [id, version, title, icon, coinCost, isActive]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        title: {type: string}
        icon: {$ref: '#/components/schemas/RewardIcon'}
        coinCost: {type: integer}
        isActive: {type: boolean}
    RedemptionInput:
      type: object
      required: [expectedCoinCost]
      properties:
        expectedCoinCost: {type: integer, minimum: 1, maximum: 1000000, description: The cost that the guest saw.}
    Voucher:
      type: object
      required: [id, title, icon, coinCost, createdAt]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        icon: {$ref: '#/components/schemas/RewardIcon'}
        coinCost: {type: integer}
        createdAt: {type: string, format: date-time}
        usedAt: {type: string, format: date-time}
    VoucherPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Voucher'}}
        nextCursor: {type: string}
    VoucherScanInput:
      type: object
      required: [qrPayload]
      properties:
        qrPayload: {type: string, maxLength: 8000}
    VoucherScan:
      type: object
      required: [result, title, icon, guestName, usedAt, usedByName]
      properties:
        result: {type: string, enum: [valid, alreadyUsed]}
        title: {type: string}
        icon: {$ref: '#/components/schemas/RewardIcon'}
        guestName: {type: string}
        usedAt: {type: string, format: date-time}
        usedByName: {type: string}
    CodeRoundStatus:
      type: string
      description: A `cracked` round has a winner; an `ended` one reached `endsAt` without one.
      enum: [scheduled, open, cracked, ended]
    GuessInput:
      type: object
      required: [value]
      properties:
        value: {type: string, pattern: '^[0-9]{4}$', maxLength: 4}
    Guess:
      type: object
      required: [value, exactCount, misplacedCount]
      properties:
        value: {type: string}
        exactCount: {type: integer}
        misplacedCount: {type: integer}
    CodeRound:
      type: object
      required: [id, status, prizeCoins, startsAt, endsAt, isWinner, maximumGuessCount, guesses]
      properties:
        id: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/CodeRoundStatus'}
        prizeCoins: {type: integer}
        startsAt: {type: string, format: date-time}
        endsAt: {type: string, format: date-time}
        crackedAt: {type: string, format: date-time}
        isWinner: {type: boolean, description: Whether the caller cracked it.}
        maximumGuessCount: {type: integer}
        guesses:
          type: array
          description: The caller's guesses, oldest first.
          items: {$ref: '#/components/schemas/Guess'}
    CodeGame:
      type: object
      description: Has no `round` before the first one starts.
      properties:
        round: {$ref: '#/components/schemas/CodeRound'}
        nextRoundStartsAt: {type: string, format: date-time}
    CodeRoundInput:
      type: object
      required: [prizeCoins, startsAt, endsAt]
      properties:
        secretCode:
          type: string
          pattern: '^[0-9]{4}$'
          maxLength: 4
          description: When it is omitted, a new round gets a random code and an edited round keeps its own.
        prizeCoins: {type: integer, minimum: 1, maximum: 1000000}
        startsAt: {type: string, format: date-time, maxLength: 40}
        endsAt: {type: string, format: date-time, maxLength: 40}
    AdminCodeRound:
      type: object
      required: [id, version, status, prizeCoins, startsAt, endsAt, guessCount, playerCount]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        status: {$ref: '#/components/schemas/CodeRoundStatus'}
        prizeCoins: {type: integer}
        startsAt: {type: string, format: date-time}
        endsAt: {type: string, format: date-time}
        guessCount: {type: integer}
        playerCount: {type: integer}
        winnerName: {type: string}
        crackedAt: {type: string, format: date-time}
    AdminCodeRoundPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/AdminCodeRound'}}
        nextCursor: {type: string}
    VenueTender:
      type: string
      enum: [cash, terminal]
    ChargeInput:
      type: object
      required: [qrPayload, venueId, amountCents]
      properties:
        qrPayload: {type: string, maxLength: 8000}
        venueId: {type: string, format: uuid}
        amountCents: {type: integer, minimum: 1, maximum: 200000}
    VenueTopUpInput:
      type: object
      required: [qrPayload, venueId, amountCents, tender]
      properties:
        qrPayload: {type: string, maxLength: 8000}
        venueId: {type: string, format: uuid}
        amountCents: {type: integer, minimum: 1000, maximum: 50000}
        tender: {$ref: '#/components/schemas/VenueTender'}
    PayoutInput:
      type: object
      required: [qrPayload, venueId, tender]
      properties:
        qrPayload: {type: string, maxLength: 8000}
        venueId: {type: string, format: uuid}
        tender: {$ref: '#/components/schemas/VenueTender'}
    ReversalInput:
      type: object
      required: [reason]
      properties:
        reason: {type: string, pattern: '\S', maxLength: 200, description: The guest sees it in the history.}
    CashierReceipt:
      type: object
      required: [transactionId, type, guestName, amountCents, coinsDelta, createdAt]
      properties:
        transactionId: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/WalletTransactionType'}
        guestName: {type: string}
        amountCents: {type: integer, description: "The change of the guest's balance, so negative for a charge or payout."}
        coinsDelta: {type: integer}
        createdAt: {type: string, format: date-time}
    CashierTransaction:
      type: object
      required: [id, type, guestName, staffName, amountCents, coinsDelta, venueName, timeZone, description, isReversed, isReversible, createdAt]
      properties:
        id: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/WalletTransactionType'}
        guestName: {type: string}
        staffName: {type: string}
        amountCents: {type: integer, description: The change of the guest's balance.}
        coinsDelta: {type: integer}
        venueName: {type: string}
        timeZone: {type: string}
        tender: {$ref: '#/components/schemas/WalletTender'}
        description: {type: string, description: 'The reason for a reversal, and otherwise empty.'}
        isReversed: {type: boolean}
        isReversible: {type: boolean, description: Whether the caller can reverse it now.}
        createdAt: {type: string, format: date-time}
    CashierTransactionPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/CashierTransaction'}}
        nextCursor: {type: string}
    CashierOperation:
      type: string
      description: The `operationId` of the request.
      enum: [chargeWallet, topUpWalletAtVenue, payOutWallet, reverseWalletTransaction]
    PendingCashierRequest:
      type: object
      required: [operation, idempotencyKey]
      properties:
        operation: {$ref: '#/components/schemas/CashierOperation'}
        idempotencyKey: {type: string, format: uuid}
    CashierRequestOutcome:
      type: object
      description: A `completed` outcome has a `receipt`.
      required: [status]
      properties:
        status: {type: string, enum: [completed, voided]}
        receipt: {$ref: '#/components/schemas/CashierReceipt'}
    Post:
      type: object
      required: [id, version, title, body, publishedAt]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        title: {type: string}
        body: {type: string}
        image: {$ref: '#/components/schemas/Image'}
        event: {$ref: '#/components/schemas/EventSummary'}
        publishedAt: {type: string, format: date-time}
    PostPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Post'}}
        nextCursor: {type: string}
    PostInput:
      type: object
      description: Without `publishedAt`, a new post appears now and an edited one keeps its time.
      required: [title, body]
      properties:
        title: {type: string, pattern: '\S', maxLength: 120}
        body: {type: string, pattern: '\S', maxLength: 4000}
        imageId: {type: string, format: uuid}
        eventId: {type: string, format: uuid}
        publishedAt: {type: string, format: date-time}
    Dj:
      type: object
      required: [id, version, name, bio, genres]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        name: {type: string}
        photo: {$ref: '#/components/schemas/Image'}
        bio: {type: string}
        genres: {type: array, items: {type: string}}
    DjSet:
      type: object
      required: [slotId, event, floor, startsAt, endsAt]
      properties:
        slotId: {type: string, format: uuid}
        event: {$ref: '#/components/schemas/EventSummary'}
        floor: {type: string}
        startsAt: {type: string, format: date-time}
        endsAt: {type: string, format: date-time}
    DjProfile:
      type: object
      required: [dj, upcomingSets]
      properties:
        dj: {$ref: '#/components/schemas/Dj'}
        upcomingSets: {type: array, items: {$ref: '#/components/schemas/DjSet'}}
    DjInput:
      type: object
      required: [name, bio, genres]
      properties:
        name: {type: string, pattern: '\S', maxLength: 80}
        photoId: {type: string, format: uuid}
        bio: {type: string, maxLength: 4000}
        genres: {type: array, maxItems: 8, items: {type: string, pattern: '\S', maxLength: 30}}
    FaqEntry:
      type: object
      required: [id, version, category, question, answer]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        category: {type: string}
        question: {type: string}
        answer: {type: string}
    FaqEntryInput:
      type: object
      required: [category, question, answer]
      properties:
        category: {type: string, pattern: '\S', maxLength: 60}
        question: {type: string, pattern: '\S', maxLength: 200}
        answer: {type: string, pattern: '\S', maxLength: 4000}
    FaqOrderInput:
      type: object
      required: [entryIds]
      properties:
        entryIds: {type: array, maxItems: 1000, items: {type: string, format: uuid}}
    EntryKind:
      type: string
      description: An entry is a ticket or a VIP booking.
      enum: [ticket, vip]
    EntryStatus:
      type: string
      description: A confirmed booking is `active`, and a checked-in one is `used`.
      enum: [active, pendingTransfer, used]
    EntryReference:
      type: object
      required: [kind, id]
      properties:
        kind: {$ref: '#/components/schemas/EntryKind'}
        id: {type: string, format: uuid}
    CheckInEntry:
      type: object
      required: [kind, id, name, status, partySize, qrRevision]
      properties:
        kind: {$ref: '#/components/schemas/EntryKind'}
        id: {type: string, format: uuid, description: The ID of the ticket or booking.}
        name: {type: string, description: The ticket type or VIP area.}
        status: {$ref: '#/components/schemas/EntryStatus'}
        partySize: {type: integer, description: 1 for a ticket.}
        remainingMinSpendCents: {type: integer, description: Only for a booking.}
        usedAt: {type: string, format: date-time}
        qrRevision: {type: string}
    CheckInEvent:
      type: object
      required: [event, entries]
      properties:
        event: {$ref: '#/components/schemas/EventSummary'}
        entries: {type: array, items: {$ref: '#/components/schemas/CheckInEntry'}}
    AdmissionCounts:
      type: object
      description: Counts people, so a VIP booking counts as its party size.
      required: [admittedCount, expectedCount]
      properties:
        admittedCount: {type: integer}
        expectedCount: {type: integer, description: Includes the admitted guests.}
    DoorEvent:
      type: object
      required: [event, isTonight, admissionStartsAt, admittedCount, expectedCount]
      properties:
        event: {$ref: '#/components/schemas/EventSummary'}
        isTonight: {type: boolean}
        admissionStartsAt: {type: string, format: date-time}
        admittedCount: {type: integer}
        expectedCount: {type: integer}
    DoorEntry:
      type: object
      required: [kind, id, name, status, partySize]
      properties:
        kind: {$ref: '#/components/schemas/EntryKind'}
        id: {type: string, format: uuid, description: The ID of the ticket or booking.}
        name: {type: string, description: The ticket type or VIP area.}
        status: {$ref: '#/components/schemas/EntryStatus'}
        partySize: {type: integer, description: 1 for a ticket.}
        remainingMinSpendCents: {type: integer, description: Only for a booking.}
        usedAt: {type: string, format: date-time}
        usedByName: {type: string}
        usedByRole: {$ref: '#/components/schemas/Role'}
    ScanInput:
      type: object
      required: [eventId, qrPayload]
      properties:
        eventId: {type: string, format: uuid}
        qrPayload: {type: string, maxLength: 7089, description: The limit is the capacity of a QR code.}
    ScanResult:
      type: string
      enum: [valid, alreadyUsed, wrongEvent, invalid]
    ScanReason:
      type: string
      description: Why a result is `invalid`. `NOT_ENTRY_CODE` is a pay code or a voucher.
      enum:
        - QR_INVALID
        - QR_EXPIRED
        - NOT_ENTRY_CODE
        - TRANSFER_PENDING
        - TRANSFERRED
        - REFUNDED
        - NOT_CONFIRMED
        - ADMISSION_NOT_STARTED
        - EVENT_ENDED
        - EVENT_CANCELLED
      x-enum-varnames:
        - QrInvalid
        - QrExpired
        - NotEntryCode
        - TransferPending
        - Transferred
        - Refunded
        - NotConfirmed
        - AdmissionNotStarted
        - EventEnded
        - EventCancelled
    ScanOutcome:
      type: object
      description: |
        `valid` and `alreadyUsed` have `guestName`, `guestAge` (when known) and `entry`, and for a
        ticket whose holder has a confirmed table also `vipTable`. `wrongEvent` has `guestName` and
        `correctEvent`. `invalid` has `reason`, and `guestName` when the code is authentic and current.
      required: [result]
      properties:
        result: {$ref: '#/components/schemas/ScanResult'}
        reason: {$ref: '#/components/schemas/ScanReason'}
        guestName: {type: string}
        guestAge: {type: integer}
        entry: {$ref: '#/components/schemas/DoorEntry'}
        vipTable: {$ref: '#/components/schemas/DoorVipTable'}
        correctEvent: {$ref: '#/components/schemas/EventSummary'}
    DoorVipTable:
      type: object
      required: [areaName, partySize]
      properties:
        areaName: {type: string}
        partySize: {type: integer}
    Attendee:
      type: object
      required: [userId, displayName, maskedEmail, entries]
      properties:
        userId: {type: string, format: uuid}
        displayName: {type: string}
        maskedEmail: {type: string}
        birthDate: {type: string, format: date}
        age: {type: integer}
        entries: {type: array, items: {$ref: '#/components/schemas/DoorEntry'}}
    AttendeeSearchResult:
      type: object
      required: [items, hasMore]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Attendee'}}
        hasMore: {type: boolean, description: More attendees match; a longer search narrows them.}
    SaleState:
      type: string
      description: Only `onSale` can be bought. `noTickets` is an event without ticket types.
      enum: [onSale, notStarted, soldOut, ended, noTickets]
    EventPeriod:
      type: string
      enum: [upcoming, past]
    EventSale:
      type: object
      description: The ticket types of an event, summed up for its card.
      required: [state, remainingCount, hasSeveralPrices]
      properties:
        state: {$ref: '#/components/schemas/SaleState'}
        remainingCount: {type: integer, description: 'The tickets that can be bought now.'}
        lowestPriceCents: {type: integer, description: 'Among the types in `state`.'}
        hasSeveralPrices: {type: boolean, description: 'Whether the price reads "From".'}
    EventListItem:
      type: object
      required: [event, sale]
      properties:
        event: {$ref: '#/components/schemas/EventSummary'}
        sale: {$ref: '#/components/schemas/EventSale'}
    EventPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/EventListItem'}}
        nextCursor: {type: string}
    TicketType:
      type: object
      required: [id, name, priceCents, remainingCount, maxPerOrder, saleState]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        priceCents: {type: integer}
        remainingCount: {type: integer}
        maxPerOrder: {type: integer}
        saleState: {$ref: '#/components/schemas/SaleState'}
        saleStartsAt: {type: string, format: date-time}
        saleEndsAt: {type: string, format: date-time}
    DjSummary:
      type: object
      required: [id, name]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        photo: {$ref: '#/components/schemas/Image'}
    Slot:
      type: object
      required: [id, version, dj, floor, startsAt, endsAt]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        dj: {$ref: '#/components/schemas/DjSummary'}
        floor: {type: string}
        startsAt: {type: string, format: date-time}
        endsAt: {type: string, format: date-time}
    EventDetail:
      type: object
      description: Ticket types are sorted by price, and slots by start and floor.
      required: [event, description, dressCode, venueAddress, hasVipAreas, sale, ticketTypes, slots]
      properties:
        event: {$ref: '#/components/schemas/EventSummary'}
        description: {type: string}
        dressCode: {type: string}
        venueAddress: {type: string}
        hasVipAreas: {type: boolean}
        sale: {$ref: '#/components/schemas/EventSale'}
        ticketTypes: {type: array, items: {$ref: '#/components/schemas/TicketType'}}
        slots: {type: array, items: {$ref: '#/components/schemas/Slot'}}
    AdminEventListItem:
      type: object
      required: [event, sold, stock]
      properties:
        event: {$ref: '#/components/schemas/EventSummary'}
        sold: {type: integer}
        stock: {type: integer}
    AdminEventPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/AdminEventListItem'}}
        nextCursor: {type: string}
    AdminTicketType:
      type: object
      required: [id, version, name, priceCents, stock, sold, maxPerOrder]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        name: {type: string}
        priceCents: {type: integer}
        stock: {type: integer}
        sold: {type: integer, description: 'Includes unpaid reservations.'}
        maxPerOrder: {type: integer}
        saleStartsAt: {type: string, format: date-time}
        saleEndsAt: {type: string, format: date-time}
    AdminEvent:
      type: object
      required: [event, version, description, dressCode, hasSales, ticketTypes, slots]
      properties:
        event: {$ref: '#/components/schemas/EventSummary'}
        version: {type: integer}
        description: {type: string}
        dressCode: {type: string}
        hasSales: {type: boolean, description: 'Whether it has orders or bookings, so cannot be deleted.'}
        ticketTypes: {type: array, items: {$ref: '#/components/schemas/AdminTicketType'}}
        slots: {type: array, items: {$ref: '#/components/schemas/Slot'}}
    EventInput:
      type: object
      required: [venueId, title, doorsAt, startsAt, endsAt, dressCode, description, isPublished]
      properties:
        venueId: {type: string, format: uuid}
        title: {type: string, pattern: '\S', maxLength: 120}
        flyerId: {type: string, format: uuid}
        doorsAt: {type: string, format: date-time}
        startsAt: {type: string, format: date-time}
        endsAt: {type: string, format: date-time}
        dressCode: {type: string, maxLength: 120}
        description: {type: string, maxLength: 4000}
        isPublished: {type: boolean}
    TicketTypeInput:
      type: object
      required: [name, priceCents, stock, maxPerOrder]
      properties:
        name: {type: string, pattern: '\S', maxLength: 60}
        priceCents: {type: integer, minimum: 0, maximum: 200000}
        stock: {type: integer, minimum: 0, maximum: 1000000}
        maxPerOrder: {type: integer, minimum: 1, maximum: 10}
        saleStartsAt: {type: string, format: date-time}
        saleEndsAt: {type: string, format: date-time}
    SlotInput:
      type: object
      required: [djId, floor, startsAt, endsAt]
      properties:
        djId: {type: string, format: uuid}
        floor: {type: string, pattern: '\S', maxLength: 40}
        startsAt: {type: string, format: date-time}
        endsAt: {type: string, format: date-time}
    NotificationKind:
      type: string
      enum: [transfer, vipDecision, eventCancelled, refund, stockReturned, reminder, ticketIssued]
    Notification:
      type: object
      required: [id, kind, title, body, isRead, createdAt]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: "#/components/schemas/NotificationKind"}
        title: {type: string}
        body: {type: string}
        eventId: {type: string, format: uuid}
        isRead: {type: boolean}
        createdAt: {type: string, format: date-time}
    NotificationPage:
      type: object
      required: [items, unreadCount]
      properties:
        items: {type: array, items: {$ref: "#/components/schemas/Notification"}}
        unreadCount: {type: integer, description: Counts the whole inbox.}
        nextCursor: {type: string}
    RealtimeAuthentication:
      type: object
      required: [type, token]
      properties:
        type: {type: string, enum: [authenticate]}
        token: {type: string, maxLength: 1000, description: The bearer token.}
    RealtimeMessageType:
      type: string
      description: |
        - `ready`: every change from now on is announced. Earlier ones may have been missed, so
          refetch. It is sent again after the server has lost changes.
        - `change`: the data that `topic` names has changed.
        - `heartbeat`: sent every 25 s, so that the client can detect a dead connection.
      enum: [ready, change, heartbeat]
    RealtimeTopic:
      type: string
      description: |
        Every user gets `stock`, `event` and `round`. Door staff and admins get `admissions`, and
        admins `vipRequests`. The other topics reach only the user whose data has changed.
      enum:
        - stock
        - event
        - round
        - admissions
        - vipRequests
        - wallet
        - tickets
        - vipBookings
        - vouchers
        - notifications
    RealtimeStock:
      type: object
      required: [ticketTypeId, remaining]
      properties:
        ticketTypeId: {type: string, format: uuid}
        remaining: {type: integer}
    RealtimeMessage:
      type: object
      required: [type]
      properties:
        type: {$ref: "#/components/schemas/RealtimeMessageType"}
        topic: {$ref: "#/components/schemas/RealtimeTopic"}
        eventId:
          type: string
          format: uuid
          description: Set for the topics `stock`, `event` and `admissions`.
        stock:
          type: array
          description: |
            Set for the topic `stock`: every ticket type of the event. Write the counts into the
            cache instead of refetching.
          items: {$ref: "#/components/schemas/RealtimeStock"}
          x-go-type-skip-optional-pointer: true
        admittedCount:
          type: integer
          description: Set for the topic `admissions`. The people admitted so far, VIP parties included.
    CardProvider:
      type: string
      enum: [appStore, googlePlay]
    CheckoutMethod:
      type: string
      enum: [card, wallet]
    OrderKind:
      type: string
      enum: [tickets, vipDeposit, topup]
    OrderStatus:
      type: string
      enum: [pending, paid, failed, refunded]
    Order:
      type: object
      required: [id, kind, method, status, quantity, totalCents, createdAt]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/OrderKind'}
        method: {$ref: '#/components/schemas/PaymentMethod'}
        status: {$ref: '#/components/schemas/OrderStatus'}
        eventId: {type: string, format: uuid}
        ticketTypeId: {type: string, format: uuid}
        quantity: {type: integer}
        totalCents: {type: integer}
        productId:
          type: string
          description: While pending, the store product to buy `quantity` of, such as `eur_2500`.
        expiresAt: {type: string, format: date-time, description: Set while pending.}
        refundedTo: {$ref: '#/components/schemas/PaymentMethod'}
        createdAt: {type: string, format: date-time}
    TicketOrderInput:
      type: object
      required: [ticketTypeId, quantity, method, expectedTotalCents]
      properties:
        ticketTypeId: {type: string, format: uuid}
        quantity: {type: integer, minimum: 1, maximum: 10}
        method: {$ref: '#/components/schemas/CheckoutMethod'}
        expectedTotalCents:
          type: integer
          description: The total that the guest saw.
          minimum: 0
          maximum: 100000000
    TopupOrderInput:
      type: object
      required: [amountCents]
      properties:
        amountCents: {type: integer, minimum: 1000, maximum: 50000}
    ReceiptInput:
      type: object
      required: [provider, receipt]
      properties:
        provider: {$ref: '#/components/schemas/CardProvider'}
        receipt: {type: string, minLength: 1, maxLength: 32000}
    ReceiptOutcome:
      type: string
      description: What became of the purchase's money.
      enum: [paid, refundedToCard, refundedToWallet]
    ReceiptResult:
      type: object
      required: [outcome, order]
      properties:
        outcome: {$ref: '#/components/schemas/ReceiptOutcome'}
        order: {$ref: '#/components/schemas/Order'}
    AppStoreNotification:
      type: object
      required: [signedPayload]
      properties:
        signedPayload: {type: string, minLength: 1, maxLength: 128000}
    WaitlistEntry:
      type: object
      required: [ticketTypeId, eventId]
      properties:
        ticketTypeId: {type: string, format: uuid}
        eventId: {type: string, format: uuid}
    AdminOrder:
      type: object
      required: [order, purchaserName, purchaserEmail, usedTicketCount]
      properties:
        order: {$ref: '#/components/schemas/Order'}
        purchaserName: {type: string}
        purchaserEmail: {type: string}
        event: {$ref: '#/components/schemas/EventSummary'}
        ticketTypeName: {type: string}
        usedTicketCount: {type: integer}
    AdminOrderPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/AdminOrder'}}
        nextCursor: {type: string}
    ComplimentaryTicketsInput:
      type: object
      required: [email, ticketTypeId, quantity]
      properties:
        email: {type: string, maxLength: 254}
        ticketTypeId: {type: string, format: uuid}
        quantity: {type: integer, minimum: 1, maximum: 10}
    EventCancellation:
      type: object
      required: [ticketCount, ticketRefundCents, depositCount, depositRefundCents, totalRefundCents, remainingOrderCount]
      properties:
        ticketCount: {type: integer}
        ticketRefundCents: {type: integer}
        depositCount: {type: integer}
        depositRefundCents: {type: integer}
        totalRefundCents: {type: integer}
        remainingOrderCount:
          type: integer
          description: The orders that are not yet refunded or released.
    NightReportFile:
      type: object
      required: [fileName, content]
      properties:
        fileName: {type: string}
        content: {type: string, description: Starts with a byte order mark. Write it unchanged as UTF-8.}
    NightReport:
      type: object
      required: [date, currentDate, timeZone, startsAt, endsAt, attendance, events, eventTicketRevenueCents, ticketSales, retainedDepositCents, retainedDeposits, topups, cashless, payouts, hours, venues, cashiers, wallets]
      properties:
        date: {type: string, description: YYYY-MM-DD.}
        currentDate: {type: string, description: The date of the current night; the latest one worth offering.}
        timeZone: {type: string, description: The first venue's zone.}
        startsAt: {type: string, format: date-time}
        endsAt: {type: string, format: date-time}
        attendance: {$ref: '#/components/schemas/ReportAttendance'}
        events: {type: array, items: {$ref: '#/components/schemas/ReportEvent'}}
        eventTicketRevenueCents:
          type: integer
          description: The headline "Ticket sales", the sum of the events' `ticketRevenueCents`.
        ticketSales: {$ref: '#/components/schemas/ReportTicketSales'}
        retainedDepositCents: {type: integer}
        retainedDeposits:
          type: array
          description: The VIP deposits that the club keeps for this night's events.
          items: {$ref: '#/components/schemas/ReportRetainedDeposit'}
        topups: {$ref: '#/components/schemas/ReportTenderTotals'}
        cashless: {$ref: '#/components/schemas/ReportCashlessSales'}
        payouts: {$ref: '#/components/schemas/ReportTenderTotals'}
        hours:
          type: array
          description: Every hour from the first to the last one with a charge or its reversal.
          items: {$ref: '#/components/schemas/ReportHour'}
        venues:
          type: array
          description: Every venue, oldest first.
          items: {$ref: '#/components/schemas/ReportTill'}
        cashiers:
          type: array
          description: |
            Each staff member who moved money, highest sales first. A reversal counts for the one who
            made the original transaction.
          items: {$ref: '#/components/schemas/ReportTill'}
        wallets: {$ref: '#/components/schemas/ReportWalletBalances'}
    ReportAttendance:
      type: object
      required: [admittedCount, expectedCount, checkedInVipTableCount, confirmedVipTableCount]
      properties:
        admittedCount: {type: integer}
        expectedCount: {type: integer, description: Includes those who are admitted.}
        checkedInVipTableCount: {type: integer}
        confirmedVipTableCount: {type: integer, description: Includes the tables that are checked in.}
    ReportEvent:
      type: object
      required: [event, attendance, soldCount, stockCount, ticketRevenueCents]
      properties:
        event: {$ref: '#/components/schemas/EventSummary'}
        attendance: {$ref: '#/components/schemas/ReportAttendance'}
        soldCount: {type: integer, description: Includes unpaid reservations.}
        stockCount: {type: integer}
        ticketRevenueCents: {type: integer, description: 'Paid and not refunded, whenever the tickets were sold.'}
    ReportTicketSales:
      type: object
      description: The ticket orders that were paid or refunded during the night, for any event.
      required: [card, wallet, complimentaryCount, netCents]
      properties:
        card: {$ref: '#/components/schemas/ReportTicketTotals'}
        wallet: {$ref: '#/components/schemas/ReportTicketTotals'}
        complimentaryCount: {type: integer}
        netCents: {type: integer}
    ReportTicketTotals:
      type: object
      required: [soldCount, soldCents, refundedCount, refundedCents]
      properties:
        soldCount: {type: integer}
        soldCents: {type: integer}
        refundedCount: {type: integer}
        refundedCents: {type: integer}
    ReportRetainedDeposit:
      type: object
      required: [bookingId, eventTitle, areaName, guestName, reason, amountCents]
      properties:
        bookingId: {type: string, format: uuid}
        eventTitle: {type: string}
        areaName: {type: string}
        guestName: {type: string, description: Empty for a deleted account.}
        reason: {$ref: '#/components/schemas/DepositRetentionReason'}
        amountCents: {type: integer}
    DepositRetentionReason:
      type: string
      enum: [checkedIn, notCheckedIn, lateCancellation]
    ReportTenderTotals:
      type: object
      description: The amounts per tender are net of reversals, and add up to `totalCents`.
      required: [totalCents, cardCents, cashCents, terminalCents, reversalCount, reversedCents]
      properties:
        totalCents: {type: integer}
        cardCents: {type: integer}
        cashCents: {type: integer}
        terminalCents: {type: integer}
        reversalCount: {type: integer}
        reversedCents: {type: integer}
    ReportCashlessSales:
      type: object
      description: The cashiers' charges. `netCents` is `chargedCents` less `reversedCents`.
      required: [netCents, chargeCount, chargedCents, reversalCount, reversedCents]
      properties:
        netCents: {type: integer}
        chargeCount: {type: integer}
        chargedCents: {type: integer}
        reversalCount: {type: integer}
        reversedCents: {type: integer}
    ReportHour:
      type: object
      required: [startsAt, netCents]
      properties:
        startsAt: {type: string, format: date-time}
        netCents: {type: integer, description: Negative when the hour's reversals exceed its charges.}
    ReportTill:
      type: object
      description: The money that one venue or one staff member handled.
      required: [id, name, cashless, topups, payouts]
      properties:
        id: {type: string, format: uuid}
        name: {type: string, description: Empty for a deleted account.}
        cashless: {$ref: '#/components/schemas/ReportCashlessSales'}
        topups: {$ref: '#/components/schemas/ReportTenderTotals'}
        payouts: {$ref: '#/components/schemas/ReportTenderTotals'}
    ReportWalletBalances:
      type: object
      description: |
        The money in all wallets. Each movement is signed, negative when it leaves the wallets, and
        `openingCents` plus the movements equals `closingCents`, the outstanding balance.
      required: [openingCents, topupCents, chargeCents, orderPaymentCents, refundCents, reversalCents, payoutCents, chargebackCents, forfeitCents, closingCents]
      properties:
        openingCents: {type: integer}
        topupCents: {type: integer, description: Before reversals.}
        chargeCents: {type: integer, description: Before reversals.}
        orderPaymentCents: {type: integer, description: Tickets and VIP deposits paid by wallet.}
        refundCents: {type: integer}
        reversalCents: {type: integer}
        payoutCents: {type: integer}
        chargebackCents: {type: integer}
        forfeitCents: {type: integer}
        closingCents: {type: integer}
    AdminOverview:
      type: object
      required: [date, events, cashlessSalesCents, topupCents, pendingVipRequestCount, blockedWalletCount]
      properties:
        date: {type: string, description: 'The current business night, as YYYY-MM-DD.'}
        events:
          type: array
          description: The published events that have not ended and open within 18 hours.
          items: {$ref: '#/components/schemas/ReportEvent'}
        cashlessSalesCents: {type: integer, description: 'In the current business night, net of reversals.'}
        topupCents: {type: integer, description: 'In the current business night, net of reversals.'}
        pendingVipRequestCount: {type: integer}
        blockedWalletCount: {type: integer}
    TicketStatus:
      type: string
      enum: [active, pendingTransfer, transferred, used, refunded]
    Ticket:
      type: object
      required: [id, event, ticketTypeName, status, canShare, qrRevision]
      properties:
        id: {type: string, format: uuid}
        event: {$ref: '#/components/schemas/EventSummary'}
        ticketTypeName: {type: string}
        status: {$ref: '#/components/schemas/TicketStatus'}
        transferToEmail:
          type: string
          description: >-
            The recipient of a pending or accepted transfer. A pending one expires at `event.startsAt`, when the ticket is active again.
        usedAt: {type: string, format: date-time}
        canShare: {type: boolean}
        qrRevision: {type: string, description: Changes when fetched QR payloads become outdated.}
    TicketOffer:
      type: object
      required: [ticketId, event, ticketTypeName, senderName]
      properties:
        ticketId: {type: string, format: uuid}
        event: {$ref: '#/components/schemas/EventSummary'}
        ticketTypeName: {type: string}
        senderName: {type: string}
    TicketOverview:
      type: object
      required: [tickets, offers]
      properties:
        tickets: {type: array, items: {$ref: '#/components/schemas/Ticket'}}
        offers: {type: array, items: {$ref: '#/components/schemas/TicketOffer'}}
    TicketPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Ticket'}}
        nextCursor: {type: string}
    TicketTransferInput:
      type: object
      required: [email]
      properties:
        email: {type: string, maxLength: 254}
    VenueInput:
      type: object
      required: [name, address, hours, timeZone, houseRules, phone, email]
      properties:
        name: {type: string, pattern: '\S', maxLength: 80}
        address: {type: string, pattern: '\S', maxLength: 200}
        hours: {type: string, maxLength: 500}
        timeZone: {type: string, maxLength: 64, description: An IANA zone such as Europe/Berlin.}
        houseRules: {type: string, maxLength: 4000}
        phone: {type: string, pattern: '^[0-9+()/. -]*$', maxLength: 40}
        email: {type: string, maxLength: 254}
    Venue:
      type: object
      required: [id, version, name, address, hours, timeZone, houseRules, phone, email]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        name: {type: string}
        address: {type: string}
        hours: {type: string}
        timeZone: {type: string}
        houseRules: {type: string}
        phone: {type: string}
        email: {type: string}
    VipAreaInput:
      type: object
      required: [venueId, name, capacity, minSpendCents, depositCents, isActive]
      properties:
        venueId: {type: string, format: uuid}
        name: {type: string, pattern: '\S', maxLength: 80}
        capacity: {type: integer, minimum: 1, maximum: 500}
        minSpendCents: {type: integer, minimum: 0, maximum: 10000000}
        depositCents: {type: integer, minimum: 0, maximum: 1000000}
        isActive: {type: boolean, description: An inactive area takes no new requests.}
    VipArea:
      type: object
      required: [id, version, venueId, name, capacity, minSpendCents, depositCents, isActive]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        venueId: {type: string, format: uuid}
        name: {type: string}
        capacity: {type: integer}
        minSpendCents: {type: integer}
        depositCents: {type: integer}
        isActive: {type: boolean}
    EventVipAreas:
      type: object
      required: [event, isBookable, refundableUntil, areas]
      properties:
        event: {$ref: '#/components/schemas/EventSummary'}
        isBookable: {type: boolean, description: False once the event has started or is cancelled.}
        refundableUntil: {type: string, format: date-time, description: Cancelling refunds only before this instant.}
        areas: {type: array, items: {$ref: '#/components/schemas/EventVipArea'}}
    EventVipArea:
      type: object
      required: [id, name, capacity, minSpendCents, depositCents, isAvailable, hasOpenRequest]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        capacity: {type: integer}
        minSpendCents: {type: integer}
        depositCents: {type: integer}
        isAvailable: {type: boolean, description: False when the area has a confirmed booking for the event.}
        hasOpenRequest: {type: boolean, description: The caller has a paid request that awaits a decision.}
    VipBookingInput:
      type: object
      required: [eventId, areaId, partySize, note, method, expectedDepositCents]
      properties:
        eventId: {type: string, format: uuid}
        areaId: {type: string, format: uuid}
        partySize: {type: integer, minimum: 1, maximum: 500}
        note: {type: string, maxLength: 500}
        method: {$ref: '#/components/schemas/CheckoutMethod'}
        expectedDepositCents: {type: integer, minimum: 0, maximum: 1000000, description: The deposit that the guest saw.}
    VipCancellationInput:
      type: object
      required: [expectedRefundCents]
      properties:
        expectedRefundCents:
          type: integer
          minimum: 0
          maximum: 1000000
          description: The refund that the confirmation dialog showed. A smaller actual refund is refused.
    VipBookingStatus:
      type: string
      enum: [pendingPayment, requested, confirmed, declined, cancelled, checkedIn]
    VipDepositState:
      type: string
      description: '`retained` follows a late cancellation; `unpaid` means that the payment failed.'
      enum: [pending, unpaid, paid, refunded, retained]
    VipBooking:
      type: object
      required: [id, event, areaId, areaName, partySize, note, status, depositOrderId, depositCents, depositState, minSpendCents, remainingMinSpendCents, isCancellable, cancellationRefundCents, refundableUntil, qrRevision, createdAt]
      properties:
        id: {type: string, format: uuid}
        event: {$ref: '#/components/schemas/EventSummary'}
        areaId: {type: string, format: uuid}
        areaName: {type: string}
        partySize: {type: integer}
        note: {type: string}
        status: {$ref: '#/components/schemas/VipBookingStatus'}
        depositOrderId: {type: string, format: uuid}
        depositCents: {type: integer}
        depositState: {$ref: '#/components/schemas/VipDepositState'}
        minSpendCents: {type: integer}
        remainingMinSpendCents: {type: integer, description: The minimum spend less the deposit.}
        isCancellable: {type: boolean}
        cancellationRefundCents: {type: integer, description: What cancelling at the time of this response would refund.}
        refundableUntil: {type: string, format: date-time, description: Cancelling refunds only before this instant.}
        qrRevision: {type: string, description: Changes when the stored QR payloads must be fetched again.}
        checkedInAt: {type: string, format: date-time}
        createdAt: {type: string, format: date-time}
    VipBookingResult:
      type: object
      required: [booking, order]
      properties:
        booking: {$ref: '#/components/schemas/VipBooking'}
        order: {$ref: '#/components/schemas/Order'}
    VipBookingPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/VipBooking'}}
        nextCursor: {type: string}
    VipRequest:
      type: object
      required: [booking, guestId, guestName, guestEmail, competingRequestCount]
      properties:
        booking: {$ref: '#/components/schemas/VipBooking'}
        guestId: {type: string, format: uuid}
        guestName: {type: string, description: Empty for a deleted account.}
        guestEmail: {type: string, description: Empty for a deleted account.}
        competingRequestCount: {type: integer, description: The other paid requests that an approval would decline.}
    VipRequestPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/VipRequest'}}
        nextCursor: {type: string}
    Wallet:
      type: object
      required: [balanceCents, coinBalance, shortfallCents]
      properties:
        balanceCents: {type: integer}
        coinBalance: {type: integer}
        shortfallCents:
          type: integer
          description: Money that a store took back and the balance did not cover. A positive value blocks the wallet.
    WalletTransactionType:
      type: string
      enum: [topup, payment, refund, coinRedeem, prize, reversal, payout, chargeback, forfeit]
    WalletTender:
      type: string
      description: How money entered or left. `card` is the store's billing; `terminal` is the venue's card terminal.
      enum: [card, cash, terminal]
    WalletTransaction:
      type: object
      description: A `payment` without an `orderId` is a cashier's charge.
      required: [id, type, amountCents, coinsDelta, resultingBalanceCents, resultingCoinBalance, description, isReversed, createdAt]
      properties:
        id: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/WalletTransactionType'}
        amountCents: {type: integer, description: Negative for a debit.}
        coinsDelta: {type: integer}
        resultingBalanceCents: {type: integer}
        resultingCoinBalance: {type: integer}
        venueName: {type: string}
        timeZone: {type: string, description: The IANA zone of the venue.}
        tender: {$ref: '#/components/schemas/WalletTender'}
        orderId: {type: string, format: uuid}
        orderKind: {type: string, enum: [tickets, vipDeposit, topup]}
        description: {type: string, description: 'The event, the reward or the reason for a reversal. May be empty.'}
        isReversed: {type: boolean}
        reversedTransactionId: {type: string, format: uuid, description: Set on a reversal.}
        createdAt: {type: string, format: date-time}
    WalletTransactionPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/WalletTransaction'}}
        nextCursor: {type: string}
    PayCode:
      type: object
      required: [qrPayload, serverTime, rotatesAt, expiresAt, wallet]
      properties:
        qrPayload: {type: string}
        serverTime: {type: string, format: date-time}
        rotatesAt: {type: string, format: date-time}
        expiresAt: {type: string, format: date-time}
        wallet: {$ref: '#/components/schemas/Wallet'}
        latestTransaction: {$ref: '#/components/schemas/WalletTransaction'}
    BlockedWallet:
      type: object
      required: [userId, displayName, email, balanceCents, shortfallCents]
      properties:
        userId: {type: string, format: uuid}
        displayName: {type: string}
        email: {type: string}
        balanceCents: {type: integer}
        shortfallCents: {type: integer}
    BlockedWalletPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/BlockedWallet'}}
        nextCursor: {type: string}
    ShortfallResolutionInput:
      type: object
      required: [resolution]
      properties:
        resolution: {type: string, enum: [settle, waive]}
paths:
  /auth/request-code:
    post:
      operationId: requestOtpCode
      summary: Mails a 6-digit sign-in code that lasts 10 minutes and replaces the previous one.
      description: |
        The response is the same whether or not the address has an account. Refusals:
        `VALIDATION_FAILED` (`email`), `RATE_LIMITED`, `MAIL_UNAVAILABLE`.
      x-roles: [public]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: "#/components/schemas/OtpRequestInput"}
      responses:
        "204": {description: The code was sent.}
        default: {$ref: "#/components/responses/Refusal"}
  /auth/verify:
    post:
      operationId: verifyOtpCode
      summary: Exchanges a sign-in code for a session, and creates the account on first use.
      description: |
        `deviceToken` must be the one that the code was requested with. Refusals: `OTP_INVALID`
        (wrong, expired, used, or after 5 wrong attempts), `RATE_LIMITED`.
      x-roles: [public]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: "#/components/schemas/OtpVerificationInput"}
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema: {$ref: "#/components/schemas/Session"}
        default: {$ref: "#/components/responses/Refusal"}
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revokes the caller's token.
      x-roles: [guest, door, cashier, admin]
      responses:
        "204": {description: Signed out.}
        default: {$ref: "#/components/responses/Refusal"}
  /auth/sign-out-everywhere:
    post:
      operationId: signOutEverywhere
      summary: Revokes all of the user's tokens, the caller's included, and every QR payload issued so far.
      x-roles: [guest, door, cashier, admin]
      responses:
        "204": {description: Signed out.}
        default: {$ref: "#/components/responses/Refusal"}
  /me:
    get:
      operationId: getCurrentUser
      summary: Returns the caller's account.
      x-roles: [guest, door, cashier, admin]
      responses:
        "200":
          description: The account.
          content:
            application/json:
              schema: {$ref: "#/components/schemas/User"}
        default: {$ref: "#/components/responses/Refusal"}
    delete:
      operationId: deleteAccount
      summary: Anonymizes the caller's account and revokes its tokens. The ledger is kept.
      description: |
        Refusals: `DELETION_BLOCKED` (`GET /me/deletion` lists the reasons), `BALANCE_NOT_FORFEITED`
        (`forfeitCents` differs from the current balance, or a payment is in progress).
      x-roles: [guest, door, cashier, admin]
      parameters:
        - name: forfeitCents
          in: query
          description: The balance that the user agreed to give up. It may be omitted for an empty wallet.
          schema: {type: integer, minimum: 0, maximum: 1000000000}
      responses:
        "204": {description: Deleted.}
        default: {$ref: "#/components/responses/Refusal"}
  /me/profile:
    put:
      operationId: updateProfile
      summary: Sets the display name and, once, the date of birth.
      description: |
        An omitted or unchanged `birthDate` keeps the stored one. Refusals: `VALIDATION_FAILED`
        (`displayName`, `birthDate`), `BIRTH_DATE_LOCKED`.
      x-roles: [guest, door, cashier, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: "#/components/schemas/ProfileInput"}
      responses:
        "200":
          description: The updated account.
          content:
            application/json:
              schema: {$ref: "#/components/schemas/User"}
        default: {$ref: "#/components/responses/Refusal"}
  /me/deletion:
    get:
      operationId: getAccountDeletion
      summary: Returns what blocks the deletion of the caller's account, and what it would forfeit.
      x-roles: [guest, door, cashier, admin]
      responses:
        "200":
          description: The preconditions of a deletion.
          content:
            application/json:
              schema: {$ref: "#/components/schemas/AccountDeletion"}
        default: {$ref: "#/components/responses/Refusal"}
  /admin/users:
    get:
      operationId: listUsers
      summary: Lists accounts, newest first. `search` matches a part of the name or address.
      x-roles: [admin]
      parameters:
        - $ref: "#/components/parameters/Search"
        - {name: role, in: query, schema: {$ref: "#/components/schemas/Role"}}
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of accounts.
          content:
            application/json:
              schema: {$ref: "#/components/schemas/AdminUserPage"}
        default: {$ref: "#/components/responses/Refusal"}
  /admin/users/{id}:
    parameters:
      - $ref: "#/components/parameters/PathId"
    get:
      operationId: getAdminUser
      summary: Returns one account with its balances.
      x-roles: [admin]
      responses:
        "200":
          description: The account.
          content:
            application/json:
              schema: {$ref: "#/components/schemas/AdminUser"}
        default: {$ref: "#/components/responses/Refusal"}
  /admin/users/{id}/role:
    parameters:
      - $ref: "#/components/parameters/PathId"
    put:
      operationId: setUserRole
      summary: Assigns a role, which applies from the user's next request. Refuses with `LAST_ADMIN`.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: "#/components/schemas/RoleInput"}
      responses:
        "200":
          description: The updated account.
          content:
            application/json:
              schema: {$ref: "#/components/schemas/AdminUser"}
        default: {$ref: "#/components/responses/Refusal"}
  /admin/users/{id}/birth-date:
    parameters:
      - $ref: "#/components/parameters/PathId"
    put:
      operationId: correctBirthDate
      summary: Corrects a date of birth.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: "#/components/schemas/BirthDateInput"}
      responses:
        "200":
          description: The updated account.
          content:
            application/json:
              schema: {$ref: "#/components/schemas/AdminUser"}
        default: {$ref: "#/components/responses/Refusal"}
  /admin/audit-entries:
    get:
      operationId: listAuditEntries
      summary: Lists the corrections that admins and staff made, newest first.
      x-roles: [admin]
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of corrections.
          content:
            application/json:
              schema: {$ref: "#/components/schemas/AuditEntryPage"}
        default: {$ref: "#/components/responses/Refusal"}
  /rewards:
    get:
      operationId: listRewards
      summary: Lists the active rewards, cheapest first.
      x-roles: [guest, door, cashier, admin]
      responses:
        '200':
          description: The rewards.
          content:
            application/json:
              schema: {type: array, items: {$ref: '#/components/schemas/Reward'}}
        default: {$ref: '#/components/responses/Refusal'}
  /rewards/{id}/redeem:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: redeemReward
      summary: Spends coins on a reward and issues its voucher.
      description: |
        Refusals are `INSUFFICIENT_COINS`, `REWARD_COST_CHANGED`, `REWARD_UNAVAILABLE`
        (deactivated), `WALLET_BLOCKED` and `NOT_FOUND`.
      x-roles: [guest, door, cashier, admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RedemptionInput'}
      responses:
        '201':
          description: The new voucher.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Voucher'}
        default: {$ref: '#/components/responses/Refusal'}
  /vouchers:
    get:
      operationId: listVouchers
      summary: Lists the caller's vouchers, unused ones first, then newest first.
      x-roles: [guest, door, cashier, admin]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VoucherPage'}
        default: {$ref: '#/components/responses/Refusal'}
  /vouchers/{id}/qr-payloads:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getVoucherQrPayloads
      summary: Returns a voucher's rotating payloads for the next 5 minutes.
      description: |
        Refusals are `VOUCHER_USED` and `NOT_FOUND`.
      x-roles: [guest, door, cashier, admin]
      responses:
        '200':
          description: The payloads.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/QrPayloads'}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/vouchers/scan:
    post:
      operationId: scanVoucher
      summary: Uses up a scanned voucher.
      description: |
        Refusals are `QR_INVALID`, `QR_EXPIRED`, `OWN_VOUCHER` and `WALLET_CLOSED` (deleted
        account).
      x-roles: [door, cashier, admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VoucherScanInput'}
      responses:
        '200':
          description: The result. Only `valid` entitles the guest to the reward.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VoucherScan'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/rewards:
    get:
      operationId: listAdminRewards
      summary: Lists all rewards, active ones first, then cheapest first.
      x-roles: [admin]
      responses:
        '200':
          description: The rewards.
          content:
            application/json:
              schema: {type: array, items: {$ref: '#/components/schemas/Reward'}}
        default: {$ref: '#/components/responses/Refusal'}
    post:
      operationId: createReward
      summary: Creates a reward.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RewardInput'}
      responses:
        '201':
          description: The new reward.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Reward'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/rewards/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: updateReward
      summary: Edits or deactivates a reward. Issued vouchers keep their title and stay valid.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Version'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RewardInput'}
      responses:
        '200':
          description: The updated reward.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Reward'}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: deleteReward
      summary: Deletes a reward. One with vouchers gets `REWARD_IN_USE` and can be deactivated instead.
      x-roles: [admin]
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Refusal'}
  /rounds/active:
    get:
      operationId: getActiveRound
      summary: Returns the open round, or else the most recently closed one, with the guesses of the caller.
      x-roles: [guest, door, cashier, admin]
      responses:
        '200':
          description: The state of the game.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CodeGame'}
        default: {$ref: '#/components/responses/Refusal'}
  /rounds/{id}/guesses:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: submitGuess
      summary: Scores a guess. The first correct one wins the prize and closes the round.
      description: |
        Refusals are `NO_GUESSES_LEFT`, `ROUND_CLOSED`, `ROUND_NOT_STARTED`, `NOT_FOUND` and, for
        staff, `FORBIDDEN`.
      x-roles: [guest]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GuessInput'}
      responses:
        '201':
          description: The round, whose last guess is the new one.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CodeRound'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/rounds:
    get:
      operationId: listAdminRounds
      summary: Lists the rounds, latest start first.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminCodeRoundPage'}
        default: {$ref: '#/components/responses/Refusal'}
    post:
      operationId: createRound
      summary: Schedules a round. One that overlaps a round without a winner gets `ROUND_OVERLAP`.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CodeRoundInput'}
      responses:
        '201':
          description: The new round.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminCodeRound'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/rounds/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: updateRound
      summary: Edits a round that has not closed. An `endsAt` in the past ends it.
      description: |
        Refusals are `ROUND_CLOSED`, `ROUND_OVERLAP`, `EDIT_CONFLICT` and, for a `secretCode` or a
        future `startsAt` after the first guess, `ROUND_HAS_GUESSES`.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Version'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CodeRoundInput'}
      responses:
        '200':
          description: The updated round.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminCodeRound'}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: deleteRound
      summary: Deletes a round. One with guesses gets `ROUND_HAS_GUESSES` and can be ended instead.
      x-roles: [admin]
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/charge:
    post:
      operationId: chargeWallet
      summary: Charges a scanned wallet, which earns 1 coin per full euro.
      description: |
        Refusals are `INSUFFICIENT_BALANCE`, `WALLET_BLOCKED`, `QR_INVALID`, `QR_EXPIRED`,
        `PAY_CODE_USED`, `OWN_WALLET`, `WALLET_CLOSED` (deleted account) and `NOT_FOUND` (venue). A
        refusal leaves the pay code usable.
      x-roles: [cashier, admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ChargeInput'}
      responses:
        '201':
          description: The charge.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CashierReceipt'}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/topup:
    post:
      operationId: topUpWalletAtVenue
      summary: Credits a scanned wallet with money taken at the venue.
      description: |
        Refusals are `QR_INVALID`, `QR_EXPIRED`, `PAY_CODE_USED`, `OWN_WALLET`, `WALLET_CLOSED`
        (deleted account) and `NOT_FOUND` (venue).
      x-roles: [cashier, admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VenueTopUpInput'}
      responses:
        '201':
          description: The top-up.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CashierReceipt'}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/payout:
    post:
      operationId: payOutWallet
      summary: Pays out a scanned wallet's whole balance.
      description: |
        Refusals are `WALLET_EMPTY`, `WALLET_BLOCKED`, `QR_INVALID`, `QR_EXPIRED`, `PAY_CODE_USED`,
        `OWN_WALLET`, `WALLET_CLOSED` (deleted account) and `NOT_FOUND` (venue).
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PayoutInput'}
      responses:
        '201':
          description: The payout.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CashierReceipt'}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/charges/{id}/reverse:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: reverseWalletTransaction
      summary: Reverses a charge or a top-up made at a venue, once.
      description: |
        A cashier reverses their own within 30 minutes, an admin any at any time. Refusals are
        `ALREADY_REVERSED`, `NOT_REVERSIBLE` (another type of transaction),
        `REVERSAL_WINDOW_EXPIRED` and `COINS_ALREADY_SPENT` (both need an admin),
        `INSUFFICIENT_BALANCE` (the top-up is spent), `OWN_WALLET`, `WALLET_CLOSED` and `NOT_FOUND`.
      x-roles: [cashier, admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReversalInput'}
      responses:
        '201':
          description: The reversal.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CashierReceipt'}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/transactions:
    get:
      operationId: listCashierTransactions
      summary: Lists the caller's charges, top-ups, payouts and reversals, newest first. An admin gets those of all staff.
      x-roles: [cashier, admin]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CashierTransactionPage'}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/requests/resolve:
    post:
      operationId: resolveCashierRequest
      summary: Determines the outcome of a request that got no response.
      description: |
        If the request went through, this returns its receipt. Otherwise it voids the key, and a
        delayed copy of the request gets `IDEMPOTENCY_KEY_REUSED`.
      x-roles: [cashier, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PendingCashierRequest'}
      responses:
        '200':
          description: The final outcome, which a repeated call returns again.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CashierRequestOutcome'}
        default: {$ref: '#/components/responses/Refusal'}
  /posts:
    get:
      operationId: listPosts
      summary: >-
        Lists the published posts, newest first. A linked event is included only while it is published.
      x-roles: [public]
      security: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of posts.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PostPage'}
        default: {$ref: '#/components/responses/Refusal'}
  /posts/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getPost
      summary: Returns a published post. A scheduled one is `NOT_FOUND`.
      x-roles: [public]
      security: []
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Post'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/posts:
    get:
      operationId: listAdminPosts
      summary: Lists all posts, newest first, with scheduled posts and linked events in any status.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of posts.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PostPage'}
        default: {$ref: '#/components/responses/Refusal'}
    post:
      operationId: createPost
      summary: Creates a post. Refuses with `IMAGE_NOT_FOUND`.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PostInput'}
      responses:
        '201':
          description: The new post.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Post'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/posts/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getAdminPost
      summary: Returns a post, even a scheduled one, with its linked event in any status.
      x-roles: [admin]
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Post'}
        default: {$ref: '#/components/responses/Refusal'}
    put:
      operationId: updatePost
      summary: Edits a post. Refuses with `EDIT_CONFLICT` and `IMAGE_NOT_FOUND`.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Version'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PostInput'}
      responses:
        '200':
          description: The updated post.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Post'}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: deletePost
      summary: Deletes a post.
      x-roles: [admin]
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Refusal'}
  /djs:
    get:
      operationId: listDjs
      summary: Lists the DJs by name.
      x-roles: [public]
      security: []
      responses:
        '200':
          description: The DJs.
          content:
            application/json:
              schema: {type: array, items: {$ref: '#/components/schemas/Dj'}}
        default: {$ref: '#/components/responses/Refusal'}
  /djs/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getDj
      summary: Returns a DJ with the sets at published events that have not ended, in date order.
      x-roles: [public]
      security: []
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DjProfile'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/djs:
    post:
      operationId: createDj
      summary: Creates a DJ. Refuses with `IMAGE_NOT_FOUND`.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DjInput'}
      responses:
        '201':
          description: The new DJ.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Dj'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/djs/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: updateDj
      summary: Edits a DJ. Refuses with `EDIT_CONFLICT` and `IMAGE_NOT_FOUND`.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Version'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DjInput'}
      responses:
        '200':
          description: The updated DJ.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Dj'}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: deleteDj
      summary: >-
        Deletes a DJ with the sets at past and cancelled events. Refuses with `DJ_HAS_UPCOMING_SETS`.
      x-roles: [admin]
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Refusal'}
  /faq:
    get:
      operationId: listFaqEntries
      summary: Lists the whole FAQ in display order. The app groups and searches it.
      x-roles: [public]
      security: []
      responses:
        '200':
          description: The entries.
          content:
            application/json:
              schema: {type: array, items: {$ref: '#/components/schemas/FaqEntry'}}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/faq:
    post:
      operationId: createFaqEntry
      summary: Adds an entry at the end of the FAQ.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FaqEntryInput'}
      responses:
        '201':
          description: The new entry.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FaqEntry'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/faq/reorder:
    post:
      operationId: reorderFaqEntries
      summary: >-
        Sets the display order. Refuses with `EDIT_CONFLICT` unless `entryIds` names every entry once.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FaqOrderInput'}
      responses:
        '200':
          description: The entries in their new order.
          content:
            application/json:
              schema: {type: array, items: {$ref: '#/components/schemas/FaqEntry'}}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/faq/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: updateFaqEntry
      summary: Edits an entry. Refuses with `EDIT_CONFLICT`.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Version'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FaqEntryInput'}
      responses:
        '200':
          description: The updated entry.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FaqEntry'}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: deleteFaqEntry
      summary: Deletes an entry.
      x-roles: [admin]
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Refusal'}
  /me/check-in:
    get:
      operationId: listCheckInEvents
      summary: Lists tonight's events with the caller's tickets and confirmed VIP bookings for each.
      x-roles: [guest, door, cashier, admin]
      responses:
        '200':
          description: The events, by door time.
          content:
            application/json:
              schema: {type: array, items: {$ref: '#/components/schemas/CheckInEvent'}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/events:
    get:
      operationId: listDoorEvents
      summary: Lists the next 20 published events that have not ended, by door time, so tonight's come first.
      x-roles: [door, admin]
      responses:
        '200':
          description: The events.
          content:
            application/json:
              schema: {type: array, items: {$ref: '#/components/schemas/DoorEvent'}}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/scan:
    post:
      operationId: scanEntryCode
      summary: >-
        Checks scanned text, and admits the guest when it is valid. Any text gets an outcome; only an unknown `eventId` is refused, with `NOT_FOUND`.
      x-roles: [door, admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ScanInput'}
      responses:
        '200':
          description: The outcome.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ScanOutcome'}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/events/{id}/admissions:
    get:
      operationId: getAdmissionCounts
      summary: Counts the admitted and expected guests of an event.
      x-roles: [door, admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdmissionCounts'}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/events/{id}/attendees:
    get:
      operationId: searchAttendees
      summary: >-
        Finds up to 50 attendees by part of their name or address. A `search` under 2 characters finds nobody. Refusals are `ADMISSION_NOT_STARTED`, `EVENT_ENDED` and `EVENT_CANCELLED`.
      x-roles: [door, admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: The attendees, by name.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AttendeeSearchResult'}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/events/{id}/check-in:
    post:
      operationId: checkInManually
      summary: >-
        Admits a ticket or booking without its code, which cancels a pending transfer. The outcomes are those of a scan; an unknown entry is refused with `NOT_FOUND`.
      x-roles: [door, admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EntryReference'}
      responses:
        '200':
          description: The outcome.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ScanOutcome'}
        default: {$ref: '#/components/responses/Refusal'}
  /staff/events/{id}/undo-check-in:
    post:
      operationId: undoCheckIn
      summary: >-
        Makes an admitted ticket or booking valid again. Refusals are `NOT_CHECKED_IN`, `ADMISSION_NOT_STARTED`, `EVENT_ENDED` and `EVENT_CANCELLED`.
      x-roles: [door, admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EntryReference'}
      responses:
        '200':
          description: The entry in status `active`.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DoorEntry'}
        default: {$ref: '#/components/responses/Refusal'}
  /events:
    get:
      operationId: listEvents
      summary: >-
        Lists the published events that have not ended, in date order. `search` matches a part of the title, ignoring case and accents. `hasTickets=true` keeps the events with a ticket on sale now.
      x-roles: [public]
      security: []
      parameters:
        - {name: venueId, in: query, schema: {type: string, format: uuid}}
        - {name: hasTickets, in: query, schema: {type: boolean}}
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of events.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventPage'}
        default: {$ref: '#/components/responses/Refusal'}
  /events/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getEvent
      summary: >-
        Returns an event with its ticket types and DJ program. Past and cancelled events stay readable; a draft is `NOT_FOUND`.
      x-roles: [public]
      security: []
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventDetail'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/events:
    get:
      operationId: listAdminEvents
      summary: >-
        Lists the events in every status. `upcoming` is in date order and `past` is newest first.
      x-roles: [admin]
      parameters:
        - {name: period, in: query, required: true, schema: {$ref: '#/components/schemas/EventPeriod'}}
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of events.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminEventPage'}
        default: {$ref: '#/components/responses/Refusal'}
    post:
      operationId: createEvent
      summary: >-
        Creates an event. `VALIDATION_FAILED` names `doorsAt` when it is after `startsAt`, and `endsAt` when it is not after `startsAt`. Also refuses with `EVENT_TOO_LONG` (more than 22 hours from doors to end) and `IMAGE_NOT_FOUND`.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EventInput'}
      responses:
        '201':
          description: The new event.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminEvent'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/events/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getAdminEvent
      summary: Returns an event in any status, with its ticket types and slots.
      x-roles: [admin]
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminEvent'}
        default: {$ref: '#/components/responses/Refusal'}
    put:
      operationId: updateEvent
      summary: >-
        Edits, publishes or unpublishes an event. Slots that no longer fit move with `startsAt`. Refuses like `createEvent`, and with `EDIT_CONFLICT`, `EVENT_CANCELLED`, `EVENT_HAS_SALES` (unpublishing), `EVENT_HAS_VIP_BOOKINGS` (changing the venue) and `SLOT_OUTSIDE_EVENT`.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Version'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EventInput'}
      responses:
        '200':
          description: The updated event.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminEvent'}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: deleteEvent
      summary: >-
        Deletes an event with its ticket types and slots. An event with orders or bookings is refused with `EVENT_HAS_SALES`, and can be cancelled instead.
      x-roles: [admin]
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/events/{id}/duplicate:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: duplicateEvent
      summary: >-
        Copies an event with its ticket types and slots into a draft, one week later on the venue's clock. Refuses with `EVENT_TOO_LONG` when a clock change takes the copy past 22 hours.
      x-roles: [admin]
      responses:
        '201':
          description: The draft.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminEvent'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/ticket-types:
    post:
      operationId: createTicketType
      summary: >-
        Adds a ticket type to an event. `VALIDATION_FAILED` names `saleEndsAt` when it is not after `saleStartsAt`, and `saleStartsAt` when it is not before the event's end. Also refuses with `EVENT_CANCELLED`.
      x-roles: [admin]
      parameters:
        - {name: eventId, in: query, required: true, schema: {type: string, format: uuid}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TicketTypeInput'}
      responses:
        '201':
          description: The new ticket type.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminTicketType'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/ticket-types/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: updateTicketType
      summary: >-
        Edits a ticket type. A `saleEndsAt` in the past ends its sale. Refuses like `createTicketType`, and with `EDIT_CONFLICT` and `STOCK_BELOW_SOLD`.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Version'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TicketTypeInput'}
      responses:
        '200':
          description: The updated ticket type.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminTicketType'}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: deleteTicketType
      summary: >-
        Deletes a ticket type. Refuses with `TICKET_TYPE_HAS_SALES` (end its sale instead) and `EVENT_CANCELLED`.
      x-roles: [admin]
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/slots:
    post:
      operationId: createSlot
      summary: >-
        Adds a DJ set to an event. `VALIDATION_FAILED` names `endsAt` when it is not after `startsAt`. Also refuses with `SLOT_OUTSIDE_EVENT` (before doors or after the end), `SLOT_OVERLAP` (on one floor) and `EVENT_CANCELLED`.
      x-roles: [admin]
      parameters:
        - {name: eventId, in: query, required: true, schema: {type: string, format: uuid}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SlotInput'}
      responses:
        '201':
          description: The new slot.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Slot'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/slots/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: updateSlot
      summary: Edits a slot. Refuses like `createSlot`, and with `EDIT_CONFLICT`.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Version'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SlotInput'}
      responses:
        '200':
          description: The updated slot.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Slot'}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: deleteSlot
      summary: Deletes a slot. Refuses with `EVENT_CANCELLED`.
      x-roles: [admin]
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/media:
    post:
      operationId: uploadImage
      summary: >-
        Stores a JPEG, PNG or WebP image for a flyer, photo or post. An image that nothing uses is deleted after a day. Refuses with `BODY_TOO_LARGE` (over 15 MB), `IMAGE_TOO_LARGE` (over 50 megapixels or 30,000 pixels a side), `IMAGE_UNSUPPORTED` (another format) and `IMAGE_CORRUPT`.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: {type: string, format: binary, maxLength: 15728640}
      responses:
        '201':
          description: The stored image.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Image'}
        default: {$ref: '#/components/responses/Refusal'}
  /me/notifications:
    get:
      operationId: listNotifications
      summary: Lists the caller's inbox, newest first.
      x-roles: [guest, door, cashier, admin]
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of the inbox.
          content:
            application/json:
              schema: {$ref: "#/components/schemas/NotificationPage"}
        default: {$ref: "#/components/responses/Refusal"}
  /me/notifications/{id}/read:
    parameters:
      - $ref: "#/components/parameters/PathId"
    post:
      operationId: markNotificationsRead
      summary: Marks a notification and all older ones as read. The newest ID shown clears the badge.
      x-roles: [guest, door, cashier, admin]
      responses:
        "204": {description: Marked as read.}
        default: {$ref: "#/components/responses/Refusal"}
  /healthz:
    get:
      operationId: getLiveness
      summary: Answers while the process runs, whatever the state of the database.
      x-roles: [public]
      security: []
      responses:
        "204": {description: The process runs.}
        default: {$ref: "#/components/responses/Refusal"}
  /readyz:
    get:
      operationId: getReadiness
      summary: Answers `SERVICE_UNAVAILABLE` while the database is unreachable or the instance shuts down.
      x-roles: [public]
      security: []
      responses:
        "204": {description: The instance can serve requests.}
        default: {$ref: "#/components/responses/Refusal"}
  /ws:
    get:
      operationId: openWebSocket
      summary: Opens the WebSocket that announces changes.
      description: |
        Every message is JSON in a text frame. The client sends one `RealtimeAuthentication` within
        10 s and nothing after it. The server then sends `RealtimeMessage`s, starting with `ready`.

        Close code 4401 means that the token is missing, expired or revoked: do not reconnect with
        it. After any other close, or 60 s without a message, reconnect with backoff.
      x-roles: [public]
      security: []
      responses:
        "101": {description: The connection is now a WebSocket.}
        default: {$ref: "#/components/responses/Refusal"}
  /card-providers:
    get:
      operationId: listCardProviders
      summary: Lists the stores whose receipts this server verifies.
      description: |
        Offer card payment only when the phone's store is listed.
      x-roles: [public]
      security: []
      responses:
        '200':
          description: The configured providers, possibly none.
          content:
            application/json:
              schema: {type: array, items: {$ref: '#/components/schemas/CardProvider'}}
        default: {$ref: '#/components/responses/Refusal'}
  /orders:
    post:
      operationId: createTicketOrder
      summary: Orders tickets.
      description: |
        A wallet order and a free order are `paid` at once. A card order is `pending` and reserves its
        tickets until `expiresAt`: buy `quantity` of `productId` in the store, with the order's ID as the
        account token, and submit the receipt. A new order replaces the caller's pending order of the
        same ticket type.

        Refusals: `SOLD_OUT`, `INSUFFICIENT_STOCK` (fewer left than `quantity`), `PRICE_CHANGED`,
        `MAX_PER_ORDER_EXCEEDED`, `SALE_NOT_STARTED`, `SALE_ENDED`, `EVENT_CANCELLED`, `EVENT_ENDED`,
        `PROFILE_REQUIRED`, `UNDER_AGE`, `INSUFFICIENT_BALANCE`, `WALLET_BLOCKED`,
        `CARD_PAYMENT_UNAVAILABLE`.
      x-roles: [guest, door, cashier, admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TicketOrderInput'}
      responses:
        '201':
          description: The new order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Order'}
        default: {$ref: '#/components/responses/Refusal'}
  /orders/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getOrder
      summary: Returns one of the caller's orders.
      x-roles: [guest, door, cashier, admin]
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Order'}
        default: {$ref: '#/components/responses/Refusal'}
  /orders/{id}/receipt:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: submitOrderReceipt
      summary: Pays a card order with a store receipt.
      description: |
        Finish the store transaction after a 200, whatever its `outcome`, and only then. A purchase that
        cannot pay for its order (late, duplicate, another product or quantity, the event cancelled) is
        refunded once and also gets a 200. A receipt that the server has seen returns its original
        `outcome`.

        After any refusal the server has recorded nothing: leave the transaction unfinished and submit
        it again later. Refusals: `STORE_UNREACHABLE`, `PURCHASE_PENDING`, `RECEIPT_INVALID`,
        `RECEIPT_ORDER_MISMATCH` (it names another order), `CARD_PAYMENT_UNAVAILABLE`, `NOT_FOUND`
        (the order of another account).
      x-roles: [guest, door, cashier, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReceiptInput'}
      responses:
        '200':
          description: The purchase is recorded.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReceiptResult'}
        default: {$ref: '#/components/responses/Refusal'}
  /orders/{id}/cancel:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: cancelOrder
      summary: Fails a pending order after a cancelled or failed card payment.
      description: |
        Releases its tickets or VIP request at once. Safe to repeat. Refusal: `ORDER_ALREADY_PAID`.
      x-roles: [guest, door, cashier, admin]
      responses:
        '200':
          description: The failed order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Order'}
        default: {$ref: '#/components/responses/Refusal'}
  /wallet/topup:
    post:
      operationId: createTopupOrder
      summary: Starts a top-up by card.
      description: |
        The wallet is credited when the order's receipt is submitted. Refusal: `CARD_PAYMENT_UNAVAILABLE`.
      x-roles: [guest, door, cashier, admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TopupOrderInput'}
      responses:
        '201':
          description: The pending order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Order'}
        default: {$ref: '#/components/responses/Refusal'}
  /webhooks/app-store:
    post:
      operationId: receiveAppStoreNotification
      summary: Receives an App Store Server Notification, version 2.
      description: |
        A refund takes back what the purchase bought, once. Refusals: `RECEIPT_INVALID`,
        `CARD_PAYMENT_UNAVAILABLE`.
      x-roles: [public]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AppStoreNotification'}
      responses:
        '204': {description: Processed.}
        default: {$ref: '#/components/responses/Refusal'}
  /ticket-types/{id}/waitlist:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: joinWaitlist
      summary: Joins the waiting list of a sold-out ticket type.
      description: |
        The caller is notified once when tickets return, which ends the entry. Safe to repeat.
        Refusals: `NOT_SOLD_OUT`, `SALE_ENDED`, `EVENT_CANCELLED`, `EVENT_ENDED`.
      x-roles: [guest, door, cashier, admin]
      responses:
        '204': {description: Joined.}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: leaveWaitlist
      summary: Leaves the waiting list of a ticket type. Safe to repeat.
      x-roles: [guest, door, cashier, admin]
      responses:
        '204': {description: Left.}
        default: {$ref: '#/components/responses/Refusal'}
  /me/waitlist:
    get:
      operationId: listWaitlistEntries
      summary: Lists the caller's waiting list entries for upcoming events.
      x-roles: [guest, door, cashier, admin]
      responses:
        '200':
          description: The entries.
          content:
            application/json:
              schema: {type: array, items: {$ref: '#/components/schemas/WaitlistEntry'}}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/orders:
    get:
      operationId: searchOrders
      summary: Lists orders, newest first.
      description: |
        `search` is a part of the purchaser's e-mail address or name, or a whole order ID.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Search'
        - {name: eventId, in: query, schema: {type: string, format: uuid}}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminOrderPage'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/orders/{id}/refund:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: refundOrder
      summary: Refunds a paid order and voids its tickets or VIP booking.
      description: |
        `refundedTo` tells where the money went. Refusals: `ORDER_NOT_PAID`, `ORDER_ALREADY_REFUNDED`,
        `TOPUP_NOT_REFUNDABLE` (pay out the wallet instead), `WALLET_CLOSED` (the money would go to a deleted account).
      x-roles: [admin]
      responses:
        '200':
          description: The refunded order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Order'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/complimentary-tickets:
    post:
      operationId: issueComplimentaryTickets
      summary: Issues free tickets from stock to the account with an e-mail address.
      description: |
        The sale window and `maxPerOrder` do not apply. Refusals: `GUEST_NOT_REGISTERED` (no account, or
        no date of birth yet), `UNDER_AGE`, `SOLD_OUT`, `INSUFFICIENT_STOCK`, `EVENT_CANCELLED`,
        `EVENT_ENDED`, `NOT_FOUND` (also for a draft).
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ComplimentaryTicketsInput'}
      responses:
        '201':
          description: The new order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Order'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/events/{id}/cancel:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: cancelEvent
      summary: Cancels an event and starts refunding its orders.
      description: |
        Sales and scans stop at once; the refunds follow in the background. Safe to
        repeat. Refusals: `EVENT_ENDED`, `DRAFT_NOT_CANCELLABLE` (delete it instead).
      x-roles: [admin]
      responses:
        '200':
          description: The event is cancelled.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventCancellation'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/events/{id}/cancellation:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getEventCancellation
      summary: Sums up what cancelling an event refunds, or what a cancellation has yet to refund.
      x-roles: [admin]
      responses:
        '200':
          description: The totals of the event's paid orders.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventCancellation'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/reports/night:
    get:
      operationId: getNightReport
      summary: Sums up one business night from one database snapshot.
      description: |
        A night runs from 12:00 on `date` to 12:00 on the next day, in each venue's zone. Records
        without a venue use the first venue's zone. An event belongs to the night in which it starts,
        and a reversal or refund to the night in which it was made.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/NightDate'
      responses:
        '200':
          description: The report.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NightReport'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/reports/night/csv:
    get:
      operationId: exportNightReport
      summary: Returns the night report as a CSV file for the share sheet.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/NightDate'
      responses:
        '200':
          description: The file.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NightReportFile'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/overview:
    get:
      operationId: getAdminOverview
      summary: Returns the figures of the admin's home screen.
      x-roles: [admin]
      responses:
        '200':
          description: The overview.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdminOverview'}
        default: {$ref: '#/components/responses/Refusal'}
  /tickets:
    get:
      operationId: getTicketOverview
      summary: Returns the caller's upcoming tickets and incoming transfer offers, soonest first.
      x-roles: [guest, door, cashier, admin]
      responses:
        '200':
          description: The tickets and offers.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TicketOverview'}
        default: {$ref: '#/components/responses/Refusal'}
  /tickets/past:
    get:
      operationId: listPastTickets
      summary: Lists the caller's ended, transferred and refunded tickets, latest event first.
      x-roles: [guest, door, cashier, admin]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TicketPage'}
        default: {$ref: '#/components/responses/Refusal'}
  /tickets/{id}:
    get:
      operationId: getTicket
      summary: Returns one of the caller's tickets, in any status.
      x-roles: [guest, door, cashier, admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The ticket.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Ticket'}
        default: {$ref: '#/components/responses/Refusal'}
  /tickets/{id}/qr-payloads:
    get:
      operationId: getTicketQrPayloads
      summary: >-
        Returns a series for the next 5 minutes and one for the rest of the admission window, at most 24 hours of it. Fetch again when `qrRevision` changes or no series covers the current time. Refuses a transferred or refunded ticket with `TICKET_NOT_ACTIVE`.
      x-roles: [guest, door, cashier, admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The signed payloads.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/QrPayloads'}
        default: {$ref: '#/components/responses/Refusal'}
  /tickets/{id}/transfer:
    post:
      operationId: offerTicketTransfer
      summary: >-
        Offers a ticket to an address, with or without an account. Repeating the pending offer succeeds. Refusals are `TRANSFER_TO_SELF`, `TRANSFER_PENDING`, `TICKET_CHECKED_IN`, `TICKET_NOT_ACTIVE`, `EVENT_STARTED`, `EVENT_CANCELLED` and `RATE_LIMITED`.
      x-roles: [guest, door, cashier, admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TicketTransferInput'}
      responses:
        '200':
          description: The ticket in status `pendingTransfer`.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Ticket'}
        default: {$ref: '#/components/responses/Refusal'}
  /tickets/{id}/accept:
    post:
      operationId: acceptTicketTransfer
      summary: >-
        Accepts the offer with this `ticketId`. A retry returns the same new ticket. Refusals are `NOT_FOUND` (the offer no longer exists), `PROFILE_REQUIRED`, `UNDER_AGE`, `EVENT_STARTED` and `EVENT_CANCELLED`.
      x-roles: [guest, door, cashier, admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The caller's new ticket, which has its own ID.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Ticket'}
        default: {$ref: '#/components/responses/Refusal'}
  /tickets/{id}/decline:
    post:
      operationId: declineTicketTransfer
      summary: Returns an offered ticket to its sender. `NOT_FOUND` means that the offer no longer exists.
      x-roles: [guest, door, cashier, admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204': {description: Declined.}
        default: {$ref: '#/components/responses/Refusal'}
  /tickets/{id}/cancel:
    post:
      operationId: cancelTicketTransfer
      summary: >-
        Withdraws the caller's offer, and also succeeds when none is pending. Refusals are `TRANSFER_ALREADY_ACCEPTED` and `TICKET_NOT_ACTIVE`.
      x-roles: [guest, door, cashier, admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The ticket.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Ticket'}
        default: {$ref: '#/components/responses/Refusal'}
  /venues:
    get:
      operationId: listVenues
      summary: Lists the venues, oldest first.
      x-roles: [public]
      security: []
      responses:
        '200':
          description: The venues.
          content:
            application/json:
              schema: {type: array, items: {$ref: '#/components/schemas/Venue'}}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/venues:
    post:
      operationId: createVenue
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VenueInput'}
      responses:
        '201':
          description: The new venue.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Venue'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/venues/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: updateVenue
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Version'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VenueInput'}
      responses:
        '200':
          description: The updated venue.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Venue'}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: deleteVenue
      summary: Deletes a venue that has no events, VIP areas or wallet transactions.
      x-roles: [admin]
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Refusal'}
  /events/{id}/vip-areas:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listEventVipAreas
      summary: Lists the active areas of an event's venue, smallest first, with their availability.
      x-roles: [guest, door, cashier, admin]
      responses:
        '200':
          description: The areas.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventVipAreas'}
        default: {$ref: '#/components/responses/Refusal'}
  /vip-bookings:
    get:
      operationId: listVipBookings
      summary: Lists the caller's bookings, newest first, without those abandoned before payment.
      x-roles: [guest, door, cashier, admin]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VipBookingPage'}
        default: {$ref: '#/components/responses/Refusal'}
    post:
      operationId: createVipBooking
      summary: Requests an area and places the order for its deposit.
      description: |
        With a wallet or a free deposit the booking is `requested` at once. With a card it is
        `pendingPayment` until the order's receipt arrives, and replaces the caller's unpaid booking
        of that area. Refusals: `VIP_PARTY_TOO_LARGE`, `VIP_AREA_UNAVAILABLE`, `VIP_REQUEST_EXISTS`,
        `PRICE_CHANGED`, `PROFILE_REQUIRED`, `UNDER_AGE`, `INSUFFICIENT_BALANCE`, `WALLET_BLOCKED`,
        `EVENT_STARTED`, `EVENT_ENDED`, `EVENT_CANCELLED`, `CARD_PAYMENT_UNAVAILABLE`.
      x-roles: [guest, door, cashier, admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VipBookingInput'}
      responses:
        '201':
          description: The booking and its deposit order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VipBookingResult'}
        default: {$ref: '#/components/responses/Refusal'}
  /vip-bookings/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getVipBooking
      summary: Returns one of the caller's bookings.
      x-roles: [guest, door, cashier, admin]
      responses:
        '200':
          description: The booking.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VipBooking'}
        default: {$ref: '#/components/responses/Refusal'}
  /vip-bookings/{id}/cancel:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: cancelVipBooking
      summary: Cancels a booking, and refunds the deposit to the wallet before `refundableUntil`.
      description: |
        Safe to repeat. Refusals: `VIP_REFUND_CHANGED` (reload and ask again), `VIP_BOOKING_CLOSED`
        (declined or checked in), `EVENT_STARTED`, `EVENT_ENDED`, `EVENT_CANCELLED`.
      x-roles: [guest, door, cashier, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VipCancellationInput'}
      responses:
        '200':
          description: The cancelled booking.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VipBooking'}
        default: {$ref: '#/components/responses/Refusal'}
  /vip-bookings/{id}/qr-payloads:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getVipBookingQrPayloads
      summary: Returns the signed entry codes of a confirmed booking, as for a ticket.
      description: 'Refusals: `VIP_BOOKING_NOT_CONFIRMED`, `EVENT_ENDED`, `EVENT_CANCELLED`.'
      x-roles: [guest, door, cashier, admin]
      responses:
        '200':
          description: The payloads.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/QrPayloads'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/vip-areas:
    get:
      operationId: listVipAreas
      summary: Lists every area, inactive ones included, by venue and capacity.
      x-roles: [admin]
      responses:
        '200':
          description: The areas.
          content:
            application/json:
              schema: {type: array, items: {$ref: '#/components/schemas/VipArea'}}
        default: {$ref: '#/components/responses/Refusal'}
    post:
      operationId: createVipArea
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VipAreaInput'}
      responses:
        '201':
          description: The new area.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VipArea'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/vip-areas/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: updateVipArea
      summary: Edits or deactivates an area. Existing bookings keep their deposit and minimum spend.
      description: |
        Refusals: `EDIT_CONFLICT`, `VIP_AREA_IN_USE` (an area with bookings cannot change its venue),
        `VIP_CAPACITY_BELOW_PARTY` (an upcoming booking has a larger party).
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Version'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VipAreaInput'}
      responses:
        '200':
          description: The updated area.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VipArea'}
        default: {$ref: '#/components/responses/Refusal'}
    delete:
      operationId: deleteVipArea
      summary: Deletes an area. One with bookings gets `VIP_AREA_IN_USE`, and is deactivated instead.
      x-roles: [admin]
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/vip-bookings:
    get:
      operationId: listVipRequests
      summary: Lists the bookings whose deposit was paid; oldest first for `requested`, otherwise newest first.
      x-roles: [admin]
      parameters:
        - {name: status, in: query, schema: {$ref: '#/components/schemas/VipBookingStatus'}}
        - {name: eventId, in: query, schema: {type: string, format: uuid}}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VipRequestPage'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/vip-bookings/{id}/approve:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: approveVipBooking
      summary: Confirms a request, and declines and refunds the others for its area and event.
      description: |
        Safe to repeat. Refusals: `VIP_BOOKING_CLOSED` (no longer `requested`), `EVENT_STARTED`,
        `EVENT_ENDED`, `EVENT_CANCELLED`.
      x-roles: [admin]
      responses:
        '200':
          description: The confirmed booking.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VipRequest'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/vip-bookings/{id}/decline:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: declineVipBooking
      summary: Declines a requested or confirmed booking, and refunds its deposit to the wallet.
      description: |
        Safe to repeat. Refusals: `VIP_BOOKING_CLOSED` (unpaid, cancelled or checked in), `WALLET_CLOSED` (the
        guest's account is deleted).
      x-roles: [admin]
      responses:
        '200':
          description: The declined booking.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VipRequest'}
        default: {$ref: '#/components/responses/Refusal'}
  /wallet:
    get:
      operationId: getWallet
      summary: Returns the caller's balances.
      x-roles: [guest, door, cashier, admin]
      responses:
        '200':
          description: The wallet.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Wallet'}
        default: {$ref: '#/components/responses/Refusal'}
  /wallet/transactions:
    get:
      operationId: listWalletTransactions
      summary: Lists the caller's transactions, newest first.
      x-roles: [guest, door, cashier, admin]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WalletTransactionPage'}
        default: {$ref: '#/components/responses/Refusal'}
  /wallet/pay-code:
    get:
      operationId: getPayCode
      summary: Returns a pay code that is signed now and authorizes one successful operation.
      description: |
        Fetch it again at `rotatesAt` and when the wallet changes. A blocked wallet also gets one,
        so that it can be topped up.
      x-roles: [guest, door, cashier, admin]
      responses:
        '200':
          description: The pay code.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PayCode'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/wallets/blocked:
    get:
      operationId: listBlockedWallets
      summary: Lists the wallets that have a shortfall, oldest account first.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BlockedWalletPage'}
        default: {$ref: '#/components/responses/Refusal'}
  /admin/wallets/{id}/shortfall:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: resolveWalletShortfall
      summary: Settles the shortfall of the user `id` from the balance, or waives it.
      description: |
        `settle` debits as much as the balance covers, and any remainder keeps the wallet blocked.
        Refusals are `WALLET_NOT_BLOCKED`, `WALLET_EMPTY` (settle only), `OWN_WALLET` and
        `WALLET_CLOSED`.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ShortfallResolutionInput'}
      responses:
        '200':
          description: The wallet afterwards.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Wallet'}
        default: {$ref: '#/components/responses/Refusal'}
