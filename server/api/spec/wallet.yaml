paths:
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
              schema: { $ref: '#/components/schemas/Wallet' }
        default: { $ref: '#/components/responses/Refusal' }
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
              schema: { $ref: '#/components/schemas/WalletTransactionPage' }
        default: { $ref: '#/components/responses/Refusal' }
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
              schema: { $ref: '#/components/schemas/PayCode' }
        default: { $ref: '#/components/responses/Refusal' }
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
              schema: { $ref: '#/components/schemas/BlockedWalletPage' }
        default: { $ref: '#/components/responses/Refusal' }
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
            schema: { $ref: '#/components/schemas/ShortfallResolutionInput' }
      responses:
        '200':
          description: The wallet afterwards.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Wallet' }
        default: { $ref: '#/components/responses/Refusal' }
components:
  schemas:
    ErrorCode:
      enum:
        - OWN_WALLET
        - WALLET_CLOSED
        - WALLET_EMPTY
        - WALLET_NOT_BLOCKED
    Wallet:
      type: object
      required: [balanceCents, coinBalance, shortfallCents]
      properties:
        balanceCents: { type: integer }
        coinBalance: { type: integer }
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
      required:
        [id, type, amountCents, coinsDelta, resultingBalanceCents, resultingCoinBalance, description, isReversed, createdAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/WalletTransactionType' }
        amountCents: { type: integer, description: Negative for a debit. }
        coinsDelta: { type: integer }
        resultingBalanceCents: { type: integer }
        resultingCoinBalance: { type: integer }
        venueName: { type: string }
        timeZone: { type: string, description: The IANA zone of the venue. }
        tender: { $ref: '#/components/schemas/WalletTender' }
        orderId: { type: string, format: uuid }
        orderKind: { type: string, enum: [tickets, vipDeposit, topup] }
        description: { type: string, description: 'The event, the reward or the reason for a reversal. May be empty.' }
        isReversed: { type: boolean }
        reversedTransactionId: { type: string, format: uuid, description: Set on a reversal. }
        createdAt: { type: string, format: date-time }
    WalletTransactionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WalletTransaction' } }
        nextCursor: { type: string }
    PayCode:
      type: object
      required: [qrPayload, serverTime, rotatesAt, expiresAt, wallet]
      properties:
        qrPayload: { type: string }
        serverTime: { type: string, format: date-time }
        rotatesAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
        wallet: { $ref: '#/components/schemas/Wallet' }
        latestTransaction: { $ref: '#/components/schemas/WalletTransaction' }
    BlockedWallet:
      type: object
      required: [userId, displayName, email, balanceCents, shortfallCents]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string }
        balanceCents: { type: integer }
        shortfallCents: { type: integer }
    BlockedWalletPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BlockedWallet' } }
        nextCursor: { type: string }
    ShortfallResolutionInput:
      type: object
      required: [resolution]
      properties:
        resolution: { type: string, enum: [settle, waive] }
