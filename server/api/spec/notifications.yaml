paths:
  /me/notifications:
    get:
      operationId: listNotifications
      summary: Lists the caller's inbox, newest first.
      x-roles: [guest, door, cashier, admin]
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of the inbox.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/NotificationPage" }
        default: { $ref: "#/components/responses/Refusal" }
  /me/notifications/{id}/read:
    parameters:
      - $ref: "#/components/parameters/PathId"
    post:
      operationId: markNotificationsRead
      summary: Marks a notification and all older ones as read. The newest ID shown clears the badge.
      x-roles: [guest, door, cashier, admin]
      responses:
        "204": { description: Marked as read. }
        default: { $ref: "#/components/responses/Refusal" }
components:
  schemas:
    NotificationKind:
      type: string
      enum:
        [
          transfer,
          vipDecision,
          eventCancelled,
          refund,
          stockReturned,
          reminder,
          ticketIssued,
        ]
    Notification:
      type: object
      required: [id, kind, title, body, isRead, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: "#/components/schemas/NotificationKind" }
        title: { type: string }
        body: { type: string }
        eventId: { type: string, format: uuid }
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items, unreadCount]
      properties:
        items:
          { type: array, items: { $ref: "#/components/schemas/Notification" } }
        unreadCount: { type: integer, description: Counts the whole inbox. }
        nextCursor: { type: string }
