paths:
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
              schema: { $ref: '#/components/schemas/EventVipAreas' }
        default: { $ref: '#/components/responses/Refusal' }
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
              schema: { $ref: '#/components/schemas/VipBookingPage' }
        default: { $ref: '#/components/responses/Refusal' }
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
            schema: { $ref: '#/components/schemas/VipBookingInput' }
      responses:
        '201':
          description: The booking and its deposit order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VipBookingResult' }
        default: { $ref: '#/components/responses/Refusal' }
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
              schema: { $ref: '#/components/schemas/VipBooking' }
        default: { $ref: '#/components/responses/Refusal' }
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
            schema: { $ref: '#/components/schemas/VipCancellationInput' }
      responses:
        '200':
          description: The cancelled booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VipBooking' }
        default: { $ref: '#/components/responses/Refusal' }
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
              schema: { $ref: '#/components/schemas/QrPayloads' }
        default: { $ref: '#/components/responses/Refusal' }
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
              schema: { type: array, items: { $ref: '#/components/schemas/VipArea' } }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      operationId: createVipArea
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VipAreaInput' }
      responses:
        '201':
          description: The new area.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VipArea' }
        default: { $ref: '#/components/responses/Refusal' }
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
            schema: { $ref: '#/components/schemas/VipAreaInput' }
      responses:
        '200':
          description: The updated area.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VipArea' }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: deleteVipArea
      summary: Deletes an area. One with bookings gets `VIP_AREA_IN_USE`, and is deactivated instead.
      x-roles: [admin]
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Refusal' }
  /admin/vip-bookings:
    get:
      operationId: listVipRequests
      summary: Lists the bookings whose deposit was paid; oldest first for `requested`, otherwise newest first.
      x-roles: [admin]
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/VipBookingStatus' } }
        - { name: eventId, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VipRequestPage' }
        default: { $ref: '#/components/responses/Refusal' }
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
              schema: { $ref: '#/components/schemas/VipRequest' }
        default: { $ref: '#/components/responses/Refusal' }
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
              schema: { $ref: '#/components/schemas/VipRequest' }
        default: { $ref: '#/components/responses/Refusal' }
components:
  schemas:
    ErrorCode:
      enum:
        - VIP_AREA_IN_USE
        - VIP_AREA_UNAVAILABLE
        - VIP_BOOKING_CLOSED
        - VIP_BOOKING_NOT_CONFIRMED
        - VIP_CAPACITY_BELOW_PARTY
        - VIP_PARTY_TOO_LARGE
        - VIP_REFUND_CHANGED
        - VIP_REQUEST_EXISTS
    VipAreaInput:
      type: object
      required: [venueId, name, capacity, minSpendCents, depositCents, isActive]
      properties:
        venueId: { type: string, format: uuid }
        name: { type: string, pattern: '\S', maxLength: 80 }
        capacity: { type: integer, minimum: 1, maximum: 500 }
        minSpendCents: { type: integer, minimum: 0, maximum: 10000000 }
        depositCents: { type: integer, minimum: 0, maximum: 1000000 }
        isActive: { type: boolean, description: An inactive area takes no new requests. }
    VipArea:
      type: object
      required: [id, version, venueId, name, capacity, minSpendCents, depositCents, isActive]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        venueId: { type: string, format: uuid }
        name: { type: string }
        capacity: { type: integer }
        minSpendCents: { type: integer }
        depositCents: { type: integer }
        isActive: { type: boolean }
    EventVipAreas:
      type: object
      required: [event, isBookable, refundableUntil, areas]
      properties:
        event: { $ref: '#/components/schemas/EventSummary' }
        isBookable: { type: boolean, description: False once the event has started or is cancelled. }
        refundableUntil: { type: string, format: date-time, description: Cancelling refunds only before this instant. }
        areas: { type: array, items: { $ref: '#/components/schemas/EventVipArea' } }
    EventVipArea:
      type: object
      required: [id, name, capacity, minSpendCents, depositCents, isAvailable, hasOpenRequest]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        capacity: { type: integer }
        minSpendCents: { type: integer }
        depositCents: { type: integer }
        isAvailable: { type: boolean, description: False when the area has a confirmed booking for the event. }
        hasOpenRequest: { type: boolean, description: The caller has a paid request that awaits a decision. }
    VipBookingInput:
      type: object
      required: [eventId, areaId, partySize, note, method, expectedDepositCents]
      properties:
        eventId: { type: string, format: uuid }
        areaId: { type: string, format: uuid }
        partySize: { type: integer, minimum: 1, maximum: 500 }
        note: { type: string, maxLength: 500 }
        method: { $ref: '#/components/schemas/CheckoutMethod' }
        expectedDepositCents: { type: integer, minimum: 0, maximum: 1000000, description: The deposit that the guest saw. }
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
      required:
        [id, event, areaId, areaName, partySize, note, status, depositOrderId, depositCents, depositState,
         minSpendCents, remainingMinSpendCents, isCancellable, cancellationRefundCents, refundableUntil, qrRevision,
         createdAt]
      properties:
        id: { type: string, format: uuid }
        event: { $ref: '#/components/schemas/EventSummary' }
        areaId: { type: string, format: uuid }
        areaName: { type: string }
        partySize: { type: integer }
        note: { type: string }
        status: { $ref: '#/components/schemas/VipBookingStatus' }
        depositOrderId: { type: string, format: uuid }
        depositCents: { type: integer }
        depositState: { $ref: '#/components/schemas/VipDepositState' }
        minSpendCents: { type: integer }
        remainingMinSpendCents: { type: integer, description: The minimum spend less the deposit. }
        isCancellable: { type: boolean }
        cancellationRefundCents: { type: integer, description: What cancelling at the time of this response would refund. }
        refundableUntil: { type: string, format: date-time, description: Cancelling refunds only before this instant. }
        qrRevision: { type: string, description: Changes when the stored QR payloads must be fetched again. }
        checkedInAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    VipBookingResult:
      type: object
      required: [booking, order]
      properties:
        booking: { $ref: '#/components/schemas/VipBooking' }
        order: { $ref: '#/components/schemas/Order' }
    VipBookingPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/VipBooking' } }
        nextCursor: { type: string }
    VipRequest:
      type: object
      required: [booking, guestId, guestName, guestEmail, competingRequestCount]
      properties:
        booking: { $ref: '#/components/schemas/VipBooking' }
        guestId: { type: string, format: uuid }
        guestName: { type: string, description: Empty for a deleted account. }
        guestEmail: { type: string, description: Empty for a deleted account. }
        competingRequestCount: { type: integer, description: The other paid requests that an approval would decline. }
    VipRequestPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/VipRequest' } }
        nextCursor: { type: string }
