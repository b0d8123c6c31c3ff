paths:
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
              schema: { $ref: '#/components/schemas/TicketOverview' }
        default: { $ref: '#/components/responses/Refusal' }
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
              schema: { $ref: '#/components/schemas/TicketPage' }
        default: { $ref: '#/components/responses/Refusal' }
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
              schema: { $ref: '#/components/schemas/Ticket' }
        default: { $ref: '#/components/responses/Refusal' }
  /tickets/{id}/qr-payloads:
    get:
      operationId: getTicketQrPayloads
      summary: >-
        Returns a series for the next 5 minutes and one for the rest of the admission window, at most
        24 hours of it. Fetch again when `qrRevision` changes or no series covers the current time.
        Refuses a transferred or refunded ticket with `TICKET_NOT_ACTIVE`.
      x-roles: [guest, door, cashier, admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The signed payloads.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QrPayloads' }
        default: { $ref: '#/components/responses/Refusal' }
  /tickets/{id}/transfer:
    post:
      operationId: offerTicketTransfer
      summary: >-
        Offers a ticket to an address, with or without an account. Repeating the pending offer
        succeeds. Refusals are `TRANSFER_TO_SELF`, `TRANSFER_PENDING`, `TICKET_CHECKED_IN`,
        `TICKET_NOT_ACTIVE`, `EVENT_STARTED`, `EVENT_CANCELLED` and `RATE_LIMITED`.
      x-roles: [guest, door, cashier, admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TicketTransferInput' }
      responses:
        '200':
          description: The ticket in status `pendingTransfer`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ticket' }
        default: { $ref: '#/components/responses/Refusal' }
  /tickets/{id}/accept:
    post:
      operationId: acceptTicketTransfer
      summary: >-
        Accepts the offer with this `ticketId`. A retry returns the same new ticket. Refusals are
        `NOT_FOUND` (the offer no longer exists), `PROFILE_REQUIRED`, `UNDER_AGE`, `EVENT_STARTED` and
        `EVENT_CANCELLED`.
      x-roles: [guest, door, cashier, admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The caller's new ticket, which has its own ID.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ticket' }
        default: { $ref: '#/components/responses/Refusal' }
  /tickets/{id}/decline:
    post:
      operationId: declineTicketTransfer
      summary: Returns an offered ticket to its sender. `NOT_FOUND` means that the offer no longer exists.
      x-roles: [guest, door, cashier, admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204': { description: Declined. }
        default: { $ref: '#/components/responses/Refusal' }
  /tickets/{id}/cancel:
    post:
      operationId: cancelTicketTransfer
      summary: >-
        Withdraws the caller's offer, and also succeeds when none is pending. Refusals are
        `TRANSFER_ALREADY_ACCEPTED` and `TICKET_NOT_ACTIVE`.
      x-roles: [guest, door, cashier, admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The ticket.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ticket' }
        default: { $ref: '#/components/responses/Refusal' }
components:
  schemas:
    ErrorCode:
      enum:
        - TICKET_NOT_ACTIVE
        - TICKET_CHECKED_IN
        - TRANSFER_TO_SELF
        - TRANSFER_PENDING
        - TRANSFER_ALREADY_ACCEPTED
    TicketStatus:
      type: string
      enum: [active, pendingTransfer, transferred, used, refunded]
    Ticket:
      type: object
      required: [id, event, ticketTypeName, status, canShare, qrRevision]
      properties:
        id: { type: string, format: uuid }
        event: { $ref: '#/components/schemas/EventSummary' }
        ticketTypeName: { type: string }
        status: { $ref: '#/components/schemas/TicketStatus' }
        transferToEmail:
          type: string
          description: >-
            The recipient of a pending or accepted transfer. A pending one expires at
            `event.startsAt`, when the ticket is active again.
        usedAt: { type: string, format: date-time }
        canShare: { type: boolean }
        qrRevision: { type: string, description: Changes when fetched QR payloads become outdated. }
    TicketOffer:
      type: object
      required: [ticketId, event, ticketTypeName, senderName]
      properties:
        ticketId: { type: string, format: uuid }
        event: { $ref: '#/components/schemas/EventSummary' }
        ticketTypeName: { type: string }
        senderName: { type: string }
    TicketOverview:
      type: object
      required: [tickets, offers]
      properties:
        tickets: { type: array, items: { $ref: '#/components/schemas/Ticket' } }
        offers: { type: array, items: { $ref: '#/components/schemas/TicketOffer' } }
    TicketPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Ticket' } }
        nextCursor: { type: string }
    TicketTransferInput:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
