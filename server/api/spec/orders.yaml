paths:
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
              schema: { type: array, items: { $ref: '#/components/schemas/CardProvider' } }
        default: { $ref: '#/components/responses/Refusal' }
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
            schema: { $ref: '#/components/schemas/TicketOrderInput' }
      responses:
        '201':
          description: The new order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Refusal' }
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
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Refusal' }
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
            schema: { $ref: '#/components/schemas/ReceiptInput' }
      responses:
        '200':
          description: The purchase is recorded.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReceiptResult' }
        default: { $ref: '#/components/responses/Refusal' }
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
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Refusal' }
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
            schema: { $ref: '#/components/schemas/TopupOrderInput' }
      responses:
        '201':
          description: The pending order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Refusal' }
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
            schema: { $ref: '#/components/schemas/AppStoreNotification' }
      responses:
        '204': { description: Processed. }
        default: { $ref: '#/components/responses/Refusal' }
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
        '204': { description: Joined. }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: leaveWaitlist
      summary: Leaves the waiting list of a ticket type. Safe to repeat.
      x-roles: [guest, door, cashier, admin]
      responses:
        '204': { description: Left. }
        default: { $ref: '#/components/responses/Refusal' }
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
              schema: { type: array, items: { $ref: '#/components/schemas/WaitlistEntry' } }
        default: { $ref: '#/components/responses/Refusal' }
  /admin/orders:
    get:
      operationId: searchOrders
      summary: Lists orders, newest first.
      description: |
        `search` is a part of the purchaser's e-mail address or name, or a whole order ID.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Search'
        - { name: eventId, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminOrderPage' }
        default: { $ref: '#/components/responses/Refusal' }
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
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Refusal' }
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
            schema: { $ref: '#/components/schemas/ComplimentaryTicketsInput' }
      responses:
        '201':
          description: The new order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Refusal' }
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
              schema: { $ref: '#/components/schemas/EventCancellation' }
        default: { $ref: '#/components/responses/Refusal' }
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
              schema: { $ref: '#/components/schemas/EventCancellation' }
        default: { $ref: '#/components/responses/Refusal' }
components:
  schemas:
    ErrorCode:
      enum:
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
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/OrderKind' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        status: { $ref: '#/components/schemas/OrderStatus' }
        eventId: { type: string, format: uuid }
        ticketTypeId: { type: string, format: uuid }
        quantity: { type: integer }
        totalCents: { type: integer }
        productId:
          type: string
          description: While pending, the store product to buy `quantity` of, such as `eur_2500`.
        expiresAt: { type: string, format: date-time, description: Set while pending. }
        refundedTo: { $ref: '#/components/schemas/PaymentMethod' }
        createdAt: { type: string, format: date-time }
    TicketOrderInput:
      type: object
      required: [ticketTypeId, quantity, method, expectedTotalCents]
      properties:
        ticketTypeId: { type: string, format: uuid }
        quantity: { type: integer, minimum: 1, maximum: 10 }
        method: { $ref: '#/components/schemas/CheckoutMethod' }
        expectedTotalCents:
          type: integer
          description: The total that the guest saw.
          minimum: 0
          maximum: 100000000
    TopupOrderInput:
      type: object
      required: [amountCents]
      properties:
        amountCents: { type: integer, minimum: 1000, maximum: 50000 }
    ReceiptInput:
      type: object
      required: [provider, receipt]
      properties:
        provider: { $ref: '#/components/schemas/CardProvider' }
        receipt: { type: string, minLength: 1, maxLength: 32000 }
    ReceiptOutcome:
      type: string
      description: What became of the purchase's money.
      enum: [paid, refundedToCard, refundedToWallet]
    ReceiptResult:
      type: object
      required: [outcome, order]
      properties:
        outcome: { $ref: '#/components/schemas/ReceiptOutcome' }
        order: { $ref: '#/components/schemas/Order' }
    AppStoreNotification:
      type: object
      required: [signedPayload]
      properties:
        signedPayload: { type: string, minLength: 1, maxLength: 128000 }
    WaitlistEntry:
      type: object
      required: [ticketTypeId, eventId]
      properties:
        ticketTypeId: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
    AdminOrder:
      type: object
      required: [order, purchaserName, purchaserEmail, usedTicketCount]
      properties:
        order: { $ref: '#/components/schemas/Order' }
        purchaserName: { type: string }
        purchaserEmail: { type: string }
        event: { $ref: '#/components/schemas/EventSummary' }
        ticketTypeName: { type: string }
        usedTicketCount: { type: integer }
    AdminOrderPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AdminOrder' } }
        nextCursor: { type: string }
    ComplimentaryTicketsInput:
      type: object
      required: [email, ticketTypeId, quantity]
      properties:
        email: { type: string, maxLength: 254 }
        ticketTypeId: { type: string, format: uuid }
        quantity: { type: integer, minimum: 1, maximum: 10 }
    EventCancellation:
      type: object
      required: [ticketCount, ticketRefundCents, depositCount, depositRefundCents, totalRefundCents, remainingOrderCount]
      properties:
        ticketCount: { type: integer }
        ticketRefundCents: { type: integer }
        depositCount: { type: integer }
        depositRefundCents: { type: integer }
        totalRefundCents: { type: integer }
        remainingOrderCount:
          type: integer
          description: The orders that are not yet refunded or released.
