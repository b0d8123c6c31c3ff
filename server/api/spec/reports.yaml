paths:
  /admin/reports/night:
    get:
      operationId: getNightReport
      summary: Sums up one business night from one database snapshot.
      description: |
        A night runs from 12:00 on `date` to 12:00 on the next day, in each venue's zone. Records
        without a venue use the first venue's zone. An event belongs to the night in which it starts,
        and a reversal or refund to the night in which it was made.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/NightDate'
      responses:
        '200':
          description: The report.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NightReport' }
        default: { $ref: '#/components/responses/Refusal' }
  /admin/reports/night/csv:
    get:
      operationId: exportNightReport
      summary: Returns the night report as a CSV file for the share sheet.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/NightDate'
      responses:
        '200':
          description: The file.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NightReportFile' }
        default: { $ref: '#/components/responses/Refusal' }
  /admin/overview:
    get:
      operationId: getAdminOverview
      summary: Returns the figures of the admin's home screen.
      x-roles: [admin]
      responses:
        '200':
          description: The overview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminOverview' }
        default: { $ref: '#/components/responses/Refusal' }
components:
  parameters:
    NightDate:
      name: date
      in: query
      description: The day on which the night begins, as YYYY-MM-DD. The default is the current night.
      schema: { type: string, pattern: '^2[0-9]{3}-[0-9]{2}-[0-9]{2}$', maxLength: 10 }
  schemas:
    NightReportFile:
      type: object
      required: [fileName, content]
      properties:
        fileName: { type: string }
        content: { type: string, description: Starts with a byte order mark. Write it unchanged as UTF-8. }
    NightReport:
      type: object
      required:
        [date, currentDate, timeZone, startsAt, endsAt, attendance, events, eventTicketRevenueCents, ticketSales,
         retainedDepositCents, retainedDeposits, topups, cashless, payouts, hours, venues, cashiers, wallets]
      properties:
        date: { type: string, description: YYYY-MM-DD. }
        currentDate: { type: string, description: The date of the current night; the latest one worth offering. }
        timeZone: { type: string, description: The first venue's zone. }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        attendance: { $ref: '#/components/schemas/ReportAttendance' }
        events: { type: array, items: { $ref: '#/components/schemas/ReportEvent' } }
        eventTicketRevenueCents:
          type: integer
          description: The headline "Ticket sales", the sum of the events' `ticketRevenueCents`.
        ticketSales: { $ref: '#/components/schemas/ReportTicketSales' }
        retainedDepositCents: { type: integer }
        retainedDeposits:
          type: array
          description: The VIP deposits that the club keeps for this night's events.
          items: { $ref: '#/components/schemas/ReportRetainedDeposit' }
        topups: { $ref: '#/components/schemas/ReportTenderTotals' }
        cashless: { $ref: '#/components/schemas/ReportCashlessSales' }
        payouts: { $ref: '#/components/schemas/ReportTenderTotals' }
        hours:
          type: array
          description: Every hour from the first to the last one with a charge or its reversal.
          items: { $ref: '#/components/schemas/ReportHour' }
        venues:
          type: array
          description: Every venue, oldest first.
          items: { $ref: '#/components/schemas/ReportTill' }
        cashiers:
          type: array
          description: |
            Each staff member who moved money, highest sales first. A reversal counts for the one who
            made the original transaction.
          items: { $ref: '#/components/schemas/ReportTill' }
        wallets: { $ref: '#/components/schemas/ReportWalletBalances' }
    ReportAttendance:
      type: object
      required: [admittedCount, expectedCount, checkedInVipTableCount, confirmedVipTableCount]
      properties:
        admittedCount: { type: integer }
        expectedCount: { type: integer, description: Includes those who are admitted. }
        checkedInVipTableCount: { type: integer }
        confirmedVipTableCount: { type: integer, description: Includes the tables that are checked in. }
    ReportEvent:
      type: object
      required: [event, attendance, soldCount, stockCount, ticketRevenueCents]
      properties:
        event: { $ref: '#/components/schemas/EventSummary' }
        attendance: { $ref: '#/components/schemas/ReportAttendance' }
        soldCount: { type: integer, description: Includes unpaid reservations. }
        stockCount: { type: integer }
        ticketRevenueCents: { type: integer, description: 'Paid and not refunded, whenever the tickets were sold.' }
    ReportTicketSales:
      type: object
      description: The ticket orders that were paid or refunded during the night, for any event.
      required: [card, wallet, complimentaryCount, netCents]
      properties:
        card: { $ref: '#/components/schemas/ReportTicketTotals' }
        wallet: { $ref: '#/components/schemas/ReportTicketTotals' }
        complimentaryCount: { type: integer }
        netCents: { type: integer }
    ReportTicketTotals:
      type: object
      required: [soldCount, soldCents, refundedCount, refundedCents]
      properties:
        soldCount: { type: integer }
        soldCents: { type: integer }
        refundedCount: { type: integer }
        refundedCents: { type: integer }
    ReportRetainedDeposit:
      type: object
      required: [bookingId, eventTitle, areaName, guestName, reason, amountCents]
      properties:
        bookingId: { type: string, format: uuid }
        eventTitle: { type: string }
        areaName: { type: string }
        guestName: { type: string, description: Empty for a deleted account. }
        reason: { $ref: '#/components/schemas/DepositRetentionReason' }
        amountCents: { type: integer }
    DepositRetentionReason:
      type: string
      enum: [checkedIn, notCheckedIn, lateCancellation]
    ReportTenderTotals:
      type: object
      description: The amounts per tender are net of reversals, and add up to `totalCents`.
      required: [totalCents, cardCents, cashCents, terminalCents, reversalCount, reversedCents]
      properties:
        totalCents: { type: integer }
        cardCents: { type: integer }
        cashCents: { type: integer }
        terminalCents: { type: integer }
        reversalCount: { type: integer }
        reversedCents: { type: integer }
    ReportCashlessSales:
      type: object
      description: The cashiers' charges. `netCents` is `chargedCents` less `reversedCents`.
      required: [netCents, chargeCount, chargedCents, reversalCount, reversedCents]
      properties:
        netCents: { type: integer }
        chargeCount: { type: integer }
        chargedCents: { type: integer }
        reversalCount: { type: integer }
        reversedCents: { type: integer }
    ReportHour:
      type: object
      required: [startsAt, netCents]
      properties:
        startsAt: { type: string, format: date-time }
        netCents: { type: integer, description: Negative when the hour's reversals exceed its charges. }
    ReportTill:
      type: object
      description: The money that one venue or one staff member handled.
      required: [id, name, cashless, topups, payouts]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, description: Empty for a deleted account. }
        cashless: { $ref: '#/components/schemas/ReportCashlessSales' }
        topups: { $ref: '#/components/schemas/ReportTenderTotals' }
        payouts: { $ref: '#/components/schemas/ReportTenderTotals' }
    ReportWalletBalances:
      type: object
      description: |
        The money in all wallets. Each movement is signed, negative when it leaves the wallets, and
        `openingCents` plus the movements equals `closingCents`, the outstanding balance.
      required:
        [openingCents, topupCents, chargeCents, orderPaymentCents, refundCents, reversalCents, payoutCents,
         chargebackCents, forfeitCents, closingCents]
      properties:
        openingCents: { type: integer }
        topupCents: { type: integer, description: Before reversals. }
        chargeCents: { type: integer, description: Before reversals. }
        orderPaymentCents: { type: integer, description: Tickets and VIP deposits paid by wallet. }
        refundCents: { type: integer }
        reversalCents: { type: integer }
        payoutCents: { type: integer }
        chargebackCents: { type: integer }
        forfeitCents: { type: integer }
        closingCents: { type: integer }
    AdminOverview:
      type: object
      required: [date, events, cashlessSalesCents, topupCents, pendingVipRequestCount, blockedWalletCount]
      properties:
        date: { type: string, description: 'The current business night, as YYYY-MM-DD.' }
        events:
          type: array
          description: The published events that have not ended and open within 18 hours.
          items: { $ref: '#/components/schemas/ReportEvent' }
        cashlessSalesCents: { type: integer, description: 'In the current business night, net of reversals.' }
        topupCents: { type: integer, description: 'In the current business night, net of reversals.' }
        pendingVipRequestCount: { type: integer }
        blockedWalletCount: { type: integer }
