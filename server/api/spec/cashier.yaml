paths:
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
            schema: { $ref: '#/components/schemas/ChargeInput' }
      responses:
        '201':
          description: The charge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CashierReceipt' }
        default: { $ref: '#/components/responses/Refusal' }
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
            schema: { $ref: '#/components/schemas/VenueTopUpInput' }
      responses:
        '201':
          description: The top-up.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CashierReceipt' }
        default: { $ref: '#/components/responses/Refusal' }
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
            schema: { $ref: '#/components/schemas/PayoutInput' }
      responses:
        '201':
          description: The payout.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CashierReceipt' }
        default: { $ref: '#/components/responses/Refusal' }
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
            schema: { $ref: '#/components/schemas/ReversalInput' }
      responses:
        '201':
          description: The reversal.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CashierReceipt' }
        default: { $ref: '#/components/responses/Refusal' }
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
              schema: { $ref: '#/components/schemas/CashierTransactionPage' }
        default: { $ref: '#/components/responses/Refusal' }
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
            schema: { $ref: '#/components/schemas/PendingCashierRequest' }
      responses:
        '200':
          description: The final outcome, which a repeated call returns again.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CashierRequestOutcome' }
        default: { $ref: '#/components/responses/Refusal' }
components:
  schemas:
    ErrorCode:
      enum:
        - PAY_CODE_USED
        - ALREADY_REVERSED
        - NOT_REVERSIBLE
        - REVERSAL_WINDOW_EXPIRED
        - COINS_ALREADY_SPENT
    VenueTender:
      type: string
      enum: [cash, terminal]
    ChargeInput:
      type: object
      required: [qrPayload, venueId, amountCents]
      properties:
        qrPayload: { type: string, maxLength: 8000 }
        venueId: { type: string, format: uuid }
        amountCents: { type: integer, minimum: 1, maximum: 200000 }
    VenueTopUpInput:
      type: object
      required: [qrPayload, venueId, amountCents, tender]
      properties:
        qrPayload: { type: string, maxLength: 8000 }
        venueId: { type: string, format: uuid }
        amountCents: { type: integer, minimum: 1000, maximum: 50000 }
        tender: { $ref: '#/components/schemas/VenueTender' }
    PayoutInput:
      type: object
      required: [qrPayload, venueId, tender]
      properties:
        qrPayload: { type: string, maxLength: 8000 }
        venueId: { type: string, format: uuid }
        tender: { $ref: '#/components/schemas/VenueTender' }
    ReversalInput:
      type: object
      required: [reason]
      properties:
        reason: { type: string, pattern: '\S', maxLength: 200, description: The guest sees it in the history. }
    CashierReceipt:
      type: object
      required: [transactionId, type, guestName, amountCents, coinsDelta, createdAt]
      properties:
        transactionId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/WalletTransactionType' }
        guestName: { type: string }
        amountCents: { type: integer, description: "The change of the guest's balance, so negative for a charge or payout." }
        coinsDelta: { type: integer }
        createdAt: { type: string, format: date-time }
    CashierTransaction:
      type: object
      required:
        [id, type, guestName, staffName, amountCents, coinsDelta, venueName, timeZone, description, isReversed, isReversible, createdAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/WalletTransactionType' }
        guestName: { type: string }
        staffName: { type: string }
        amountCents: { type: integer, description: The change of the guest's balance. }
        coinsDelta: { type: integer }
        venueName: { type: string }
        timeZone: { type: string }
        tender: { $ref: '#/components/schemas/WalletTender' }
        description: { type: string, description: 'The reason for a reversal, and otherwise empty.' }
        isReversed: { type: boolean }
        isReversible: { type: boolean, description: Whether the caller can reverse it now. }
        createdAt: { type: string, format: date-time }
    CashierTransactionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CashierTransaction' } }
        nextCursor: { type: string }
    CashierOperation:
      type: string
      description: The `operationId` of the request.
      enum: [chargeWallet, topUpWalletAtVenue, payOutWallet, reverseWalletTransaction]
    PendingCashierRequest:
      type: object
      required: [operation, idempotencyKey]
      properties:
        operation: { $ref: '#/components/schemas/CashierOperation' }
        idempotencyKey: { type: string, format: uuid }
    CashierRequestOutcome:
      type: object
      description: A `completed` outcome has a `receipt`.
      required: [status]
      properties:
        status: { type: string, enum: [completed, voided] }
        receipt: { $ref: '#/components/schemas/CashierReceipt' }
