paths:
  /rewards:
    get:
      operationId: listRewards
      summary: Lists the active rewards, cheapest first.
      x-roles: [guest, door, cashier, admin]
      responses:
        '200':
          description: The rewards.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Reward' } }
        default: { $ref: '#/components/responses/Refusal' }
  /rewards/{id}/redeem:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: redeemReward
      summary: Spends coins on a reward and issues its voucher.
      description: |
        Refusals are `INSUFFICIENT_COINS`, `REWARD_COST_CHANGED`, `REWARD_UNAVAILABLE`
        (deactivated), `WALLET_BLOCKED` and `NOT_FOUND`.
      x-roles: [guest, door, cashier, admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RedemptionInput' }
      responses:
        '201':
          description: The new voucher.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Voucher' }
        default: { $ref: '#/components/responses/Refusal' }
  /vouchers:
    get:
      operationId: listVouchers
      summary: Lists the caller's vouchers, unused ones first, then newest first.
      x-roles: [guest, door, cashier, admin]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VoucherPage' }
        default: { $ref: '#/components/responses/Refusal' }
  /vouchers/{id}/qr-payloads:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getVoucherQrPayloads
      summary: Returns a voucher's rotating payloads for the next 5 minutes.
      description: |
        Refusals are `VOUCHER_USED` and `NOT_FOUND`.
      x-roles: [guest, door, cashier, admin]
      responses:
        '200':
          description: The payloads.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QrPayloads' }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/vouchers/scan:
    post:
      operationId: scanVoucher
      summary: Uses up a scanned voucher.
      description: |
        Refusals are `QR_INVALID`, `QR_EXPIRED`, `OWN_VOUCHER` and `WALLET_CLOSED` (deleted
        account).
      x-roles: [door, cashier, admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VoucherScanInput' }
      responses:
        '200':
          description: The result. Only `valid` entitles the guest to the reward.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VoucherScan' }
        default: { $ref: '#/components/responses/Refusal' }
  /admin/rewards:
    get:
      operationId: listAdminRewards
      summary: Lists all rewards, active ones first, then cheapest first.
      x-roles: [admin]
      responses:
        '200':
          description: The rewards.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Reward' } }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      operationId: createReward
      summary: Creates a reward.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RewardInput' }
      responses:
        '201':
          description: The new reward.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reward' }
        default: { $ref: '#/components/responses/Refusal' }
  /admin/rewards/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: updateReward
      summary: Edits or deactivates a reward. Issued vouchers keep their title and stay valid.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Version'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RewardInput' }
      responses:
        '200':
          description: The updated reward.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reward' }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: deleteReward
      summary: Deletes a reward. One with vouchers gets `REWARD_IN_USE` and can be deactivated instead.
      x-roles: [admin]
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Refusal' }
  /rounds/active:
    get:
      operationId: getActiveRound
      summary: Returns the open round, or else the most recently closed one, with the guesses of the caller.
      x-roles: [guest, door, cashier, admin]
      responses:
        '200':
          description: The state of the game.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CodeGame' }
        default: { $ref: '#/components/responses/Refusal' }
  /rounds/{id}/guesses:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: submitGuess
      summary: Scores a guess. The first correct one wins the prize and closes the round.
      description: |
        Refusals are `NO_GUESSES_LEFT`, `ROUND_CLOSED`, `ROUND_NOT_STARTED`, `NOT_FOUND` and, for
        staff, `FORBIDDEN`.
      x-roles: [guest]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GuessInput' }
      responses:
        '201':
          description: The round, whose last guess is the new one.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CodeRound' }
        default: { $ref: '#/components/responses/Refusal' }
  /admin/rounds:
    get:
      operationId: listAdminRounds
      summary: Lists the rounds, latest start first.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminCodeRoundPage' }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      operationId: createRound
      summary: Schedules a round. One that overlaps a round without a winner gets `ROUND_OVERLAP`.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRoundInput' }
      responses:
        '201':
          description: The new round.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminCodeRound' }
        default: { $ref: '#/components/responses/Refusal' }
  /admin/rounds/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: updateRound
      summary: Edits a round that has not closed. An `endsAt` in the past ends it.
      description: |
        Refusals are `ROUND_CLOSED`, `ROUND_OVERLAP`, `EDIT_CONFLICT` and, for a `secretCode` or a
        future `startsAt` after the first guess, `ROUND_HAS_GUESSES`.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Version'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRoundInput' }
      responses:
        '200':
          description: The updated round.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminCodeRound' }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: deleteRound
      summary: Deletes a round. One with guesses gets `ROUND_HAS_GUESSES` and can be ended instead.
      x-roles: [admin]
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Refusal' }
components:
  schemas:
    ErrorCode:
      enum:
        - REWARD_COST_CHANGED
        - REWARD_UNAVAILABLE
        - REWARD_IN_USE
        - VOUCHER_USED
        - OWN_VOUCHER
        - NO_GUESSES_LEFT
        - ROUND_CLOSED
        - ROUND_NOT_STARTED
        - ROUND_OVERLAP
        - ROUND_HAS_GUESSES
    RewardIcon:
      type: string
      enum: [cloakroom, drink, fastLane, ticket, merchandise, gift]
    RewardInput:
      type: object
      required: [title, icon, coinCost, isActive]
      properties:
        title: { type: string, pattern: '\S', maxLength: 80 }
        icon: { $ref: '#/components/schemas/RewardIcon' }
        coinCost: { type: integer, minimum: 1, maximum: 1000000 }
        isActive: { type: boolean }
    Reward:
      type: object
      required: [id, version, title, icon, coinCost, isActive]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        title: { type: string }
        icon: { $ref: '#/components/schemas/RewardIcon' }
        coinCost: { type: integer }
        isActive: { type: boolean }
    RedemptionInput:
      type: object
      required: [expectedCoinCost]
      properties:
        expectedCoinCost: { type: integer, minimum: 1, maximum: 1000000, description: The cost that the guest saw. }
    Voucher:
      type: object
      required: [id, title, icon, coinCost, createdAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        icon: { $ref: '#/components/schemas/RewardIcon' }
        coinCost: { type: integer }
        createdAt: { type: string, format: date-time }
        usedAt: { type: string, format: date-time }
    VoucherPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Voucher' } }
        nextCursor: { type: string }
    VoucherScanInput:
      type: object
      required: [qrPayload]
      properties:
        qrPayload: { type: string, maxLength: 8000 }
    VoucherScan:
      type: object
      required: [result, title, icon, guestName, usedAt, usedByName]
      properties:
        result: { type: string, enum: [valid, alreadyUsed] }
        title: { type: string }
        icon: { $ref: '#/components/schemas/RewardIcon' }
        guestName: { type: string }
        usedAt: { type: string, format: date-time }
        usedByName: { type: string }
    CodeRoundStatus:
      type: string
      description: A `cracked` round has a winner; an `ended` one reached `endsAt` without one.
      enum: [scheduled, open, cracked, ended]
    GuessInput:
      type: object
      required: [value]
      properties:
        value: { type: string, pattern: '^[0-9]{4}$', maxLength: 4 }
    Guess:
      type: object
      required: [value, exactCount, misplacedCount]
      properties:
        value: { type: string }
        exactCount: { type: integer }
        misplacedCount: { type: integer }
    CodeRound:
      type: object
      required: [id, status, prizeCoins, startsAt, endsAt, isWinner, maximumGuessCount, guesses]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/CodeRoundStatus' }
        prizeCoins: { type: integer }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        crackedAt: { type: string, format: date-time }
        isWinner: { type: boolean, description: Whether the caller cracked it. }
        maximumGuessCount: { type: integer }
        guesses:
          type: array
          description: The caller's guesses, oldest first.
          items: { $ref: '#/components/schemas/Guess' }
    CodeGame:
      type: object
      description: Has no `round` before the first one starts.
      properties:
        round: { $ref: '#/components/schemas/CodeRound' }
        nextRoundStartsAt: { type: string, format: date-time }
    CodeRoundInput:
      type: object
      required: [prizeCoins, startsAt, endsAt]
      properties:
        secretCode:
          type: string
          pattern: '^[0-9]{4}$'
          maxLength: 4
          description: When it is omitted, a new round gets a random code and an edited round keeps its own.
        prizeCoins: { type: integer, minimum: 1, maximum: 1000000 }
        startsAt: { type: string, format: date-time, maxLength: 40 }
        endsAt: { type: string, format: date-time, maxLength: 40 }
    AdminCodeRound:
      type: object
      required: [id, version, status, prizeCoins, startsAt, endsAt, guessCount, playerCount]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        status: { $ref: '#/components/schemas/CodeRoundStatus' }
        prizeCoins: { type: integer }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        guessCount: { type: integer }
        playerCount: { type: integer }
        winnerName: { type: string }
        crackedAt: { type: string, format: date-time }
    AdminCodeRoundPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AdminCodeRound' } }
        nextCursor: { type: string }
