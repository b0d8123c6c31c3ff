paths:
  /healthz:
    get:
      operationId: getLiveness
      summary: Answers while the process runs, whatever the state of the database.
      x-roles: [public]
      security: []
      responses:
        "204": { description: The process runs. }
        default: { $ref: "#/components/responses/Refusal" }
  /readyz:
    get:
      operationId: getReadiness
      summary: Answers `SERVICE_UNAVAILABLE` while the database is unreachable or the instance shuts down.
      x-roles: [public]
      security: []
      responses:
        "204": { description: The instance can serve requests. }
        default: { $ref: "#/components/responses/Refusal" }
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
        "101": { description: The connection is now a WebSocket. }
        default: { $ref: "#/components/responses/Refusal" }
components:
  schemas:
    ErrorCode:
      enum:
        - SERVICE_UNAVAILABLE
    RealtimeAuthentication:
      type: object
      required: [type, token]
      properties:
        type: { type: string, enum: [authenticate] }
        token: { type: string, maxLength: 1000, description: The bearer token. }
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
        ticketTypeId: { type: string, format: uuid }
        remaining: { type: integer }
    RealtimeMessage:
      type: object
      required: [type]
      properties:
        type: { $ref: "#/components/schemas/RealtimeMessageType" }
        topic: { $ref: "#/components/schemas/RealtimeTopic" }
        eventId:
          type: string
          format: uuid
          description: Set for the topics `stock`, `event` and `admissions`.
        stock:
          type: array
          description: |
            Set for the topic `stock`: every ticket type of the event. Write the counts into the
            cache instead of refetching.
          items: { $ref: "#/components/schemas/RealtimeStock" }
          x-go-type-skip-optional-pointer: true
        admittedCount:
          type: integer
          description: Set for the topic `admissions`. The people admitted so far, VIP parties included.
