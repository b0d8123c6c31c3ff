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
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    PathId:
      { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: Created once per user action and reused on every retry of it.
      schema: { type: string, format: uuid }
    Version:
      name: version
      in: query
      required: true
      description: The version that the edit is based on. A stale one gets `EDIT_CONFLICT`.
      schema: { type: integer, minimum: 1, maximum: 1000000000 }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 100 }
    Search:
      name: search
      in: query
      schema: { type: string, maxLength: 100 }
  responses:
    Refusal:
      description: The request was refused and changed nothing.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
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
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        fields:
          type: object
          description: The reason per invalid field.
          additionalProperties: { type: string }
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
        id: { type: string, format: uuid }
        path: { type: string }
        thumbnailPath: { type: string }
    EventStatus:
      type: string
      enum: [draft, published, cancelled]
    EventSummary:
      type: object
      required: [id, title, status, doorsAt, startsAt, endsAt, venueId, venueName, timeZone]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        status: { $ref: '#/components/schemas/EventStatus' }
        flyer: { $ref: '#/components/schemas/Image' }
        doorsAt: { type: string, format: date-time }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        venueId: { type: string, format: uuid }
        venueName: { type: string }
        timeZone: { type: string, description: The IANA zone of the venue. }
    QrPayloadSeries:
      type: object
      description: |
        Consecutive signed payloads. Payload `i` is `{prefix}.{timestamp}.{mac}`, where `timestamp`
        is `firstTimestamp + i * stepSeconds` and `mac` is the `i`-th run of 22 characters in `macs`.
      required: [prefix, firstTimestamp, stepSeconds, macs]
      properties:
        prefix: { type: string }
        firstTimestamp: { type: integer, format: int64, description: Unix time in seconds. }
        stepSeconds: { type: integer }
        macs: { type: string }
    QrPayloads:
      type: object
      required: [serverTime, series]
      properties:
        serverTime: { type: string, format: date-time }
        series:
          type: array
          items: { $ref: '#/components/schemas/QrPayloadSeries' }
