paths:
  /auth/request-code:
    post:
      operationId: requestOtpCode
      summary: Mails a 6-digit sign-in code that lasts 10 minutes and replaces the previous one.
      description: |
        The response is the same whether or not the address has an account. Refusals:
        `VALIDATION_FAILED` (`email`), `RATE_LIMITED`, `MAIL_UNAVAILABLE`.
      x-roles: [public]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/OtpRequestInput" }
      responses:
        "204": { description: The code was sent. }
        default: { $ref: "#/components/responses/Refusal" }
  /auth/verify:
    post:
      operationId: verifyOtpCode
      summary: Exchanges a sign-in code for a session, and creates the account on first use.
      description: |
        `deviceToken` must be the one that the code was requested with. Refusals: `OTP_INVALID`
        (wrong, expired, used, or after 5 wrong attempts), `RATE_LIMITED`.
      x-roles: [public]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/OtpVerificationInput" }
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Refusal" }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revokes the caller's token.
      x-roles: [guest, door, cashier, admin]
      responses:
        "204": { description: Signed out. }
        default: { $ref: "#/components/responses/Refusal" }
  /auth/sign-out-everywhere:
    post:
      operationId: signOutEverywhere
      summary: Revokes all of the user's tokens, the caller's included, and every QR payload issued so far.
      x-roles: [guest, door, cashier, admin]
      responses:
        "204": { description: Signed out. }
        default: { $ref: "#/components/responses/Refusal" }
  /me:
    get:
      operationId: getCurrentUser
      summary: Returns the caller's account.
      x-roles: [guest, door, cashier, admin]
      responses:
        "200":
          description: The account.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Refusal" }
    delete:
      operationId: deleteAccount
      summary: Anonymizes the caller's account and revokes its tokens. The ledger is kept.
      description: |
        Refusals: `DELETION_BLOCKED` (`GET /me/deletion` lists the reasons), `BALANCE_NOT_FORFEITED`
        (`forfeitCents` differs from the current balance, or a payment is in progress).
      x-roles: [guest, door, cashier, admin]
      parameters:
        - name: forfeitCents
          in: query
          description: The balance that the user agreed to give up. It may be omitted for an empty wallet.
          schema: { type: integer, minimum: 0, maximum: 1000000000 }
      responses:
        "204": { description: Deleted. }
        default: { $ref: "#/components/responses/Refusal" }
  /me/profile:
    put:
      operationId: updateProfile
      summary: Sets the display name and, once, the date of birth.
      description: |
        An omitted or unchanged `birthDate` keeps the stored one. Refusals: `VALIDATION_FAILED`
        (`displayName`, `birthDate`), `BIRTH_DATE_LOCKED`.
      x-roles: [guest, door, cashier, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ProfileInput" }
      responses:
        "200":
          description: The updated account.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Refusal" }
  /me/deletion:
    get:
      operationId: getAccountDeletion
      summary: Returns what blocks the deletion of the caller's account, and what it would forfeit.
      x-roles: [guest, door, cashier, admin]
      responses:
        "200":
          description: The preconditions of a deletion.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AccountDeletion" }
        default: { $ref: "#/components/responses/Refusal" }
  /admin/users:
    get:
      operationId: listUsers
      summary: Lists accounts, newest first. `search` matches a part of the name or address.
      x-roles: [admin]
      parameters:
        - $ref: "#/components/parameters/Search"
        - {
            name: role,
            in: query,
            schema: { $ref: "#/components/schemas/Role" },
          }
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of accounts.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AdminUserPage" }
        default: { $ref: "#/components/responses/Refusal" }
  /admin/users/{id}:
    parameters:
      - $ref: "#/components/parameters/PathId"
    get:
      operationId: getAdminUser
      summary: Returns one account with its balances.
      x-roles: [admin]
      responses:
        "200":
          description: The account.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AdminUser" }
        default: { $ref: "#/components/responses/Refusal" }
  /admin/users/{id}/role:
    parameters:
      - $ref: "#/components/parameters/PathId"
    put:
      operationId: setUserRole
      summary: Assigns a role, which applies from the user's next request. Refuses with `LAST_ADMIN`.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RoleInput" }
      responses:
        "200":
          description: The updated account.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AdminUser" }
        default: { $ref: "#/components/responses/Refusal" }
  /admin/users/{id}/birth-date:
    parameters:
      - $ref: "#/components/parameters/PathId"
    put:
      operationId: correctBirthDate
      summary: Corrects a date of birth.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/BirthDateInput" }
      responses:
        "200":
          description: The updated account.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AdminUser" }
        default: { $ref: "#/components/responses/Refusal" }
  /admin/audit-entries:
    get:
      operationId: listAuditEntries
      summary: Lists the corrections that admins and staff made, newest first.
      x-roles: [admin]
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of corrections.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AuditEntryPage" }
        default: { $ref: "#/components/responses/Refusal" }
components:
  schemas:
    ErrorCode:
      enum:
        - OTP_INVALID
        - MAIL_UNAVAILABLE
        - BIRTH_DATE_LOCKED
        - LAST_ADMIN
        - DELETION_BLOCKED
        - BALANCE_NOT_FORFEITED
    OtpRequestInput:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
        deviceToken: { type: string, maxLength: 100 }
    OtpVerificationInput:
      type: object
      required: [email, otpCode]
      properties:
        email: { type: string, maxLength: 254 }
        otpCode:
          { type: string, maxLength: 32, description: White space is ignored. }
        deviceToken: { type: string, maxLength: 100 }
    Session:
      type: object
      required: [token, deviceToken, user]
      properties:
        token: { type: string }
        deviceToken:
          type: string
          description: |
            Kept across sign-outs and sent with later sign-ins. It gives this phone its own
            allowance of codes and attempts, which a stranger cannot use up.
        user: { $ref: "#/components/schemas/User" }
    User:
      type: object
      description: The profile is complete when `birthDate` is set.
      required: [id, email, displayName, role, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        birthDate: { type: string, format: date }
        role: { $ref: "#/components/schemas/Role" }
        createdAt: { type: string, format: date-time }
    ProfileInput:
      type: object
      required: [displayName]
      properties:
        displayName: { type: string, pattern: '\S', maxLength: 60 }
        birthDate: { type: string, format: date, maxLength: 10 }
    DeletionBlocker:
      type: string
      description: |
        `upcomingPurchase` is a paid order for an upcoming event, whoever holds its tickets.
        `pendingPayment` is a card payment or a refund in progress.
      enum:
        [
          upcomingTicket,
          openBooking,
          upcomingPurchase,
          pendingPayment,
          walletShortfall,
          lastAdmin,
        ]
    AccountDeletion:
      type: object
      required: [blockers, balanceCents, coinBalance]
      properties:
        blockers:
          {
            type: array,
            items: { $ref: "#/components/schemas/DeletionBlocker" },
          }
        balanceCents: { type: integer }
        coinBalance: { type: integer }
    AdminUser:
      type: object
      required:
        [
          id,
          email,
          displayName,
          role,
          createdAt,
          balanceCents,
          coinBalance,
          shortfallCents,
        ]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName:
          { type: string, description: Empty until the profile is set up. }
        birthDate: { type: string, format: date }
        role: { $ref: "#/components/schemas/Role" }
        createdAt: { type: string, format: date-time }
        balanceCents: { type: integer }
        coinBalance: { type: integer }
        shortfallCents:
          { type: integer, description: A positive value blocks the wallet. }
    AdminUserPage:
      type: object
      required: [items]
      properties:
        items:
          { type: array, items: { $ref: "#/components/schemas/AdminUser" } }
        nextCursor: { type: string }
    RoleInput:
      type: object
      required: [role]
      properties:
        role: { $ref: "#/components/schemas/Role" }
    BirthDateInput:
      type: object
      required: [birthDate]
      properties:
        birthDate: { type: string, format: date, maxLength: 10 }
    AuditAction:
      type: string
      enum:
        - roleChanged
        - birthDateCorrected
        - transactionReversed
        - walletPaidOut
        - walletShortfall
        - walletUnblocked
        - orderRefunded
        - eventCancelled
        - complimentaryIssued
        - manualCheckIn
        - checkInUndone
    AuditUser:
      type: object
      required: [id, name, isDeleted]
      properties:
        id: { type: string, format: uuid }
        name:
          {
            type: string,
            description: "The display name, or else the address. Empty for a deleted account.",
          }
        isDeleted: { type: boolean }
    AuditEntry:
      type: object
      description: "`actor` is omitted for a change made from the command line or by a store."
      required: [id, action, detail, createdAt]
      properties:
        id: { type: string, format: uuid }
        action: { $ref: "#/components/schemas/AuditAction" }
        actor: { $ref: "#/components/schemas/AuditUser" }
        subject: { $ref: "#/components/schemas/AuditUser" }
        detail: { type: string }
        createdAt: { type: string, format: date-time }
    AuditEntryPage:
      type: object
      required: [items]
      properties:
        items:
          { type: array, items: { $ref: "#/components/schemas/AuditEntry" } }
        nextCursor: { type: string }
