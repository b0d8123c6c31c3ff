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
        - SERVICE_UNAVAILABLE
        - VENUE_IN_USE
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
        - ServiceUnavailable
        - VenueInUse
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
        type: {$ref: '#/components/schemas/RealtimeMessageType'}
        topic: {$ref: '#/components/schemas/RealtimeTopic'}
        eventId:
          type: string
          format: uuid
          description: Set for the topics `stock`, `event` and `admissions`.
        stock:
          type: array
          description: |
            Set for the topic `stock`: every ticket type of the event. Write the counts into the
            cache instead of refetching.
          items: {$ref: '#/components/schemas/RealtimeStock'}
          x-go-type-skip-optional-pointer: true
        admittedCount:
          type: integer
          description: Set for the topic `admissions`. The people admitted so far, VIP parties included.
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
paths:
  /healthz:
    get:
      operationId: getLiveness
      summary: Answers while the process runs, whatever the state of the database.
      x-roles: [public]
      security: []
      responses:
        '204': {description: The process runs.}
        default: {$ref: '#/components/responses/Refusal'}
  /readyz:
    get:
      operationId: getReadiness
      summary: Answers `SERVICE_UNAVAILABLE` while the database is unreachable or the instance shuts down.
      x-roles: [public]
      security: []
      responses:
        '204': {description: The instance can serve requests.}
        default: {$ref: '#/components/responses/Refusal'}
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
        '101': {description: The connection is now a WebSocket.}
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
