paths:
  /events:
    get:
      operationId: listEvents
      summary: >-
        Lists the published events that have not ended, in date order. `search` matches a part of
        the title, ignoring case and accents. `hasTickets=true` keeps the events with a ticket on
        sale now.
      x-roles: [public]
      security: []
      parameters:
        - { name: venueId, in: query, schema: { type: string, format: uuid } }
        - { name: hasTickets, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of events.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventPage' }
        default: { $ref: '#/components/responses/Refusal' }
  /events/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getEvent
      summary: >-
        Returns an event with its ticket types and DJ program. Past and cancelled events stay
        readable; a draft is `NOT_FOUND`.
      x-roles: [public]
      security: []
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventDetail' }
        default: { $ref: '#/components/responses/Refusal' }
  /admin/events:
    get:
      operationId: listAdminEvents
      summary: >-
        Lists the events in every status. `upcoming` is in date order and `past` is newest first.
      x-roles: [admin]
      parameters:
        - { name: period, in: query, required: true, schema: { $ref: '#/components/schemas/EventPeriod' } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of events.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminEventPage' }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      operationId: createEvent
      summary: >-
        Creates an event. `VALIDATION_FAILED` names `doorsAt` when it is after `startsAt`, and
        `endsAt` when it is not after `startsAt`. Also refuses with `EVENT_TOO_LONG` (more than 22
        hours from doors to end) and `IMAGE_NOT_FOUND`.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventInput' }
      responses:
        '201':
          description: The new event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminEvent' }
        default: { $ref: '#/components/responses/Refusal' }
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
              schema: { $ref: '#/components/schemas/AdminEvent' }
        default: { $ref: '#/components/responses/Refusal' }
    put:
      operationId: updateEvent
      summary: >-
        Edits, publishes or unpublishes an event. Slots that no longer fit move with `startsAt`.
        Refuses like `createEvent`, and with `EDIT_CONFLICT`, `EVENT_CANCELLED`, `EVENT_HAS_SALES`
        (unpublishing), `EVENT_HAS_VIP_BOOKINGS` (changing the venue) and `SLOT_OUTSIDE_EVENT`.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Version'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventInput' }
      responses:
        '200':
          description: The updated event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminEvent' }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: deleteEvent
      summary: >-
        Deletes an event with its ticket types and slots. An event with orders or bookings is
        refused with `EVENT_HAS_SALES`, and can be cancelled instead.
      x-roles: [admin]
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Refusal' }
  /admin/events/{id}/duplicate:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: duplicateEvent
      summary: >-
        Copies an event with its ticket types and slots into a draft, one week later on the venue's
        clock. Refuses with `EVENT_TOO_LONG` when a clock change takes the copy past 22 hours.
      x-roles: [admin]
      responses:
        '201':
          description: The draft.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminEvent' }
        default: { $ref: '#/components/responses/Refusal' }
  /admin/ticket-types:
    post:
      operationId: createTicketType
      summary: >-
        Adds a ticket type to an event. `VALIDATION_FAILED` names `saleEndsAt` when it is not after
        `saleStartsAt`, and `saleStartsAt` when it is not before the event's end. Also refuses with
        `EVENT_CANCELLED`.
      x-roles: [admin]
      parameters:
        - { name: eventId, in: query, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TicketTypeInput' }
      responses:
        '201':
          description: The new ticket type.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminTicketType' }
        default: { $ref: '#/components/responses/Refusal' }
  /admin/ticket-types/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: updateTicketType
      summary: >-
        Edits a ticket type. A `saleEndsAt` in the past ends its sale. Refuses like
        `createTicketType`, and with `EDIT_CONFLICT` and `STOCK_BELOW_SOLD`.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Version'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TicketTypeInput' }
      responses:
        '200':
          description: The updated ticket type.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminTicketType' }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: deleteTicketType
      summary: >-
        Deletes a ticket type. Refuses with `TICKET_TYPE_HAS_SALES` (end its sale instead) and
        `EVENT_CANCELLED`.
      x-roles: [admin]
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Refusal' }
  /admin/slots:
    post:
      operationId: createSlot
      summary: >-
        Adds a DJ set to an event. `VALIDATION_FAILED` names `endsAt` when it is not after
        `startsAt`. Also refuses with `SLOT_OUTSIDE_EVENT` (before doors or after the end),
        `SLOT_OVERLAP` (on one floor) and `EVENT_CANCELLED`.
      x-roles: [admin]
      parameters:
        - { name: eventId, in: query, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SlotInput' }
      responses:
        '201':
          description: The new slot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Slot' }
        default: { $ref: '#/components/responses/Refusal' }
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
            schema: { $ref: '#/components/schemas/SlotInput' }
      responses:
        '200':
          description: The updated slot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Slot' }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: deleteSlot
      summary: Deletes a slot. Refuses with `EVENT_CANCELLED`.
      x-roles: [admin]
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Refusal' }
components:
  schemas:
    ErrorCode:
      enum:
        - EVENT_TOO_LONG
        - EVENT_HAS_SALES
        - EVENT_HAS_VIP_BOOKINGS
        - STOCK_BELOW_SOLD
        - TICKET_TYPE_HAS_SALES
        - SLOT_OUTSIDE_EVENT
        - SLOT_OVERLAP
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
        state: { $ref: '#/components/schemas/SaleState' }
        remainingCount: { type: integer, description: 'The tickets that can be bought now.' }
        lowestPriceCents: { type: integer, description: 'Among the types in `state`.' }
        hasSeveralPrices: { type: boolean, description: 'Whether the price reads "From".' }
    EventListItem:
      type: object
      required: [event, sale]
      properties:
        event: { $ref: '#/components/schemas/EventSummary' }
        sale: { $ref: '#/components/schemas/EventSale' }
    EventPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/EventListItem' } }
        nextCursor: { type: string }
    TicketType:
      type: object
      required: [id, name, priceCents, remainingCount, maxPerOrder, saleState]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        priceCents: { type: integer }
        remainingCount: { type: integer }
        maxPerOrder: { type: integer }
        saleState: { $ref: '#/components/schemas/SaleState' }
        saleStartsAt: { type: string, format: date-time }
        saleEndsAt: { type: string, format: date-time }
    DjSummary:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        photo: { $ref: '#/components/schemas/Image' }
    Slot:
      type: object
      required: [id, version, dj, floor, startsAt, endsAt]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        dj: { $ref: '#/components/schemas/DjSummary' }
        floor: { type: string }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
    EventDetail:
      type: object
      description: Ticket types are sorted by price, and slots by start and floor.
      required: [event, description, dressCode, venueAddress, hasVipAreas, sale, ticketTypes, slots]
      properties:
        event: { $ref: '#/components/schemas/EventSummary' }
        description: { type: string }
        dressCode: { type: string }
        venueAddress: { type: string }
        hasVipAreas: { type: boolean }
        sale: { $ref: '#/components/schemas/EventSale' }
        ticketTypes: { type: array, items: { $ref: '#/components/schemas/TicketType' } }
        slots: { type: array, items: { $ref: '#/components/schemas/Slot' } }
    AdminEventListItem:
      type: object
      required: [event, sold, stock]
      properties:
        event: { $ref: '#/components/schemas/EventSummary' }
        sold: { type: integer }
        stock: { type: integer }
    AdminEventPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AdminEventListItem' } }
        nextCursor: { type: string }
    AdminTicketType:
      type: object
      required: [id, version, name, priceCents, stock, sold, maxPerOrder]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        name: { type: string }
        priceCents: { type: integer }
        stock: { type: integer }
        sold: { type: integer, description: 'Includes unpaid reservations.' }
        maxPerOrder: { type: integer }
        saleStartsAt: { type: string, format: date-time }
        saleEndsAt: { type: string, format: date-time }
    AdminEvent:
      type: object
      required: [event, version, description, dressCode, hasSales, ticketTypes, slots]
      properties:
        event: { $ref: '#/components/schemas/EventSummary' }
        version: { type: integer }
        description: { type: string }
        dressCode: { type: string }
        hasSales: { type: boolean, description: 'Whether it has orders or bookings, so cannot be deleted.' }
        ticketTypes: { type: array, items: { $ref: '#/components/schemas/AdminTicketType' } }
        slots: { type: array, items: { $ref: '#/components/schemas/Slot' } }
    EventInput:
      type: object
      required: [venueId, title, doorsAt, startsAt, endsAt, dressCode, description, isPublished]
      properties:
        venueId: { type: string, format: uuid }
        title: { type: string, pattern: '\S', maxLength: 120 }
        flyerId: { type: string, format: uuid }
        doorsAt: { type: string, format: date-time }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        dressCode: { type: string, maxLength: 120 }
        description: { type: string, maxLength: 4000 }
        isPublished: { type: boolean }
    TicketTypeInput:
      type: object
      required: [name, priceCents, stock, maxPerOrder]
      properties:
        name: { type: string, pattern: '\S', maxLength: 60 }
        priceCents: { type: integer, minimum: 0, maximum: 200000 }
        stock: { type: integer, minimum: 0, maximum: 1000000 }
        maxPerOrder: { type: integer, minimum: 1, maximum: 10 }
        saleStartsAt: { type: string, format: date-time }
        saleEndsAt: { type: string, format: date-time }
    SlotInput:
      type: object
      required: [djId, floor, startsAt, endsAt]
      properties:
        djId: { type: string, format: uuid }
        floor: { type: string, pattern: '\S', maxLength: 40 }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
