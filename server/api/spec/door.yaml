paths:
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
              schema: { type: array, items: { $ref: '#/components/schemas/CheckInEvent' } }
        default: { $ref: '#/components/responses/Refusal' }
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
              schema: { type: array, items: { $ref: '#/components/schemas/DoorEvent' } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/scan:
    post:
      operationId: scanEntryCode
      summary: >-
        Checks scanned text, and admits the guest when it is valid. Any text gets an outcome; only an
        unknown `eventId` is refused, with `NOT_FOUND`.
      x-roles: [door, admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ScanInput' }
      responses:
        '200':
          description: The outcome.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScanOutcome' }
        default: { $ref: '#/components/responses/Refusal' }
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
              schema: { $ref: '#/components/schemas/AdmissionCounts' }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/events/{id}/attendees:
    get:
      operationId: searchAttendees
      summary: >-
        Finds up to 50 attendees by part of their name or address. A `search` under 2 characters finds
        nobody. Refusals are `ADMISSION_NOT_STARTED`, `EVENT_ENDED` and `EVENT_CANCELLED`.
      x-roles: [door, admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: The attendees, by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttendeeSearchResult' }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/events/{id}/check-in:
    post:
      operationId: checkInManually
      summary: >-
        Admits a ticket or booking without its code, which cancels a pending transfer. The outcomes are
        those of a scan; an unknown entry is refused with `NOT_FOUND`.
      x-roles: [door, admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EntryReference' }
      responses:
        '200':
          description: The outcome.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScanOutcome' }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/events/{id}/undo-check-in:
    post:
      operationId: undoCheckIn
      summary: >-
        Makes an admitted ticket or booking valid again. Refusals are `NOT_CHECKED_IN`,
        `ADMISSION_NOT_STARTED`, `EVENT_ENDED` and `EVENT_CANCELLED`.
      x-roles: [door, admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EntryReference' }
      responses:
        '200':
          description: The entry in status `active`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DoorEntry' }
        default: { $ref: '#/components/responses/Refusal' }
components:
  schemas:
    ErrorCode:
      enum:
        - ADMISSION_NOT_STARTED
        - NOT_CHECKED_IN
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
        kind: { $ref: '#/components/schemas/EntryKind' }
        id: { type: string, format: uuid }
    CheckInEntry:
      type: object
      required: [kind, id, name, status, partySize, qrRevision]
      properties:
        kind: { $ref: '#/components/schemas/EntryKind' }
        id: { type: string, format: uuid, description: The ID of the ticket or booking. }
        name: { type: string, description: The ticket type or VIP area. }
        status: { $ref: '#/components/schemas/EntryStatus' }
        partySize: { type: integer, description: 1 for a ticket. }
        remainingMinSpendCents: { type: integer, description: Only for a booking. }
        usedAt: { type: string, format: date-time }
        qrRevision: { type: string }
    CheckInEvent:
      type: object
      required: [event, entries]
      properties:
        event: { $ref: '#/components/schemas/EventSummary' }
        entries: { type: array, items: { $ref: '#/components/schemas/CheckInEntry' } }
    AdmissionCounts:
      type: object
      description: Counts people, so a VIP booking counts as its party size.
      required: [admittedCount, expectedCount]
      properties:
        admittedCount: { type: integer }
        expectedCount: { type: integer, description: Includes the admitted guests. }
    DoorEvent:
      type: object
      required: [event, isTonight, admissionStartsAt, admittedCount, expectedCount]
      properties:
        event: { $ref: '#/components/schemas/EventSummary' }
        isTonight: { type: boolean }
        admissionStartsAt: { type: string, format: date-time }
        admittedCount: { type: integer }
        expectedCount: { type: integer }
    DoorEntry:
      type: object
      required: [kind, id, name, status, partySize]
      properties:
        kind: { $ref: '#/components/schemas/EntryKind' }
        id: { type: string, format: uuid, description: The ID of the ticket or booking. }
        name: { type: string, description: The ticket type or VIP area. }
        status: { $ref: '#/components/schemas/EntryStatus' }
        partySize: { type: integer, description: 1 for a ticket. }
        remainingMinSpendCents: { type: integer, description: Only for a booking. }
        usedAt: { type: string, format: date-time }
        usedByName: { type: string }
        usedByRole: { $ref: '#/components/schemas/Role' }
    ScanInput:
      type: object
      required: [eventId, qrPayload]
      properties:
        eventId: { type: string, format: uuid }
        qrPayload: { type: string, maxLength: 7089, description: The limit is the capacity of a QR code. }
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
        result: { $ref: '#/components/schemas/ScanResult' }
        reason: { $ref: '#/components/schemas/ScanReason' }
        guestName: { type: string }
        guestAge: { type: integer }
        entry: { $ref: '#/components/schemas/DoorEntry' }
        vipTable: { $ref: '#/components/schemas/DoorVipTable' }
        correctEvent: { $ref: '#/components/schemas/EventSummary' }
    DoorVipTable:
      type: object
      required: [areaName, partySize]
      properties:
        areaName: { type: string }
        partySize: { type: integer }
    Attendee:
      type: object
      required: [userId, displayName, maskedEmail, entries]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        maskedEmail: { type: string }
        birthDate: { type: string, format: date }
        age: { type: integer }
        entries: { type: array, items: { $ref: '#/components/schemas/DoorEntry' } }
    AttendeeSearchResult:
      type: object
      required: [items, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Attendee' } }
        hasMore: { type: boolean, description: More attendees match; a longer search narrows them. }
