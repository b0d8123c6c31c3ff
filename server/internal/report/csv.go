package report

import (
	"context"
	"encoding/csv"
	"fmt"
	"strconv"
	"strings"
	"time"
	"unicode"

	"nightjar/api"
	"nightjar/internal/clock"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

var retentionReasonLabels = map[api.DepositRetentionReason]string{
	api.DepositRetentionReasonCheckedIn:        "Checked in",
	api.DepositRetentionReasonNotCheckedIn:     "Not checked in",
	api.DepositRetentionReasonLateCancellation: "Cancelled late",
}

// table has one row per figure, so a spreadsheet can filter and pivot it.
type table struct{ rows [][]string }

// section appends the rows that describe one event, venue, cashier or other subject.
type section struct {
	table          *table
	title, subject string
}

// ExportNightReport returns the result of GetNightReport as a CSV file.
func (s *Service) ExportNightReport(ctx context.Context, date *string) (api.NightReportFile, error) {
	report, err := s.GetNightReport(ctx, date)
	if err != nil {
		return api.NightReportFile{}, err
	}
	location, err := clock.LoadLocation(report.TimeZone)
	if err != nil {
		return api.NightReportFile{}, fmt.Errorf("load time zone %q: %w", report.TimeZone, err)
	}
	var content strings.Builder
	writer := csv.NewWriter(&content)
	writer.UseCRLF = true
	if err := writer.WriteAll(buildRows(report, location)); err != nil {
		return api.NightReportFile{}, fmt.Errorf("write report of %s as CSV: %w", report.Date, err)
	}
	return api.NightReportFile{FileName: "nightjar-night-" + report.Date + ".csv", Content: byteOrderMark + content.String()}, nil
}

func buildRows(report api.NightReport, location *time.Location) [][]string {
	t := &table{rows: [][]string{{"Section", "Name", "Figure", "Count", "Amount (EUR)"}}}
	total := t.startSection("Night", report.Date+" ("+report.TimeZone+")")
	total.addAttendance(report.Attendance)
	total.addAmount("Ticket revenue of the events", report.EventTicketRevenueCents)
	total.addAmount("Retained deposits", report.RetainedDepositCents)
	total.addTicketSales(report.TicketSales)
	total.addTill(api.ReportTill{Cashless: report.Cashless, Topups: report.Topups, Payouts: report.Payouts})
	t.startSection("Wallets", "All wallets").addWalletBalances(report.Wallets)
	for _, figures := range report.Events {
		eventSection := t.startSection("Event", figures.Event.Title)
		eventSection.addAttendance(figures.Attendance)
		eventSection.addCount("Tickets sold or reserved", figures.SoldCount)
		eventSection.addCount("Ticket stock", figures.StockCount)
		eventSection.addAmount("Ticket revenue", figures.TicketRevenueCents)
	}
	for _, deposit := range report.RetainedDeposits {
		t.startSection("Retained deposit", deposit.EventTitle+" · "+deposit.AreaName+" · "+deposit.GuestName).
			addAmount(retentionReasonLabels[deposit.Reason], deposit.AmountCents)
	}
	for _, hour := range report.Hours {
		t.startSection("Hour", hour.StartsAt.In(location).Format("2006-01-02 15:04 MST")).addAmount("Cashless sales", hour.NetCents)
	}
	for _, venue := range report.Venues {
		t.startSection("Venue", venue.Name).addTill(venue)
	}
	for _, cashier := range report.Cashiers {
		t.startSection("Cashier", cashier.Name).addTill(cashier)
	}
	return t.rows
}

func (t *table) startSection(title, subject string) section {
	return section{table: t, title: title, subject: neutralizeFormula(subject)}
}

func (s section) addAttendance(attendance api.ReportAttendance) {
	s.addCount("Guests admitted", attendance.AdmittedCount)
	s.addCount("Guests expected", attendance.ExpectedCount)
	s.addCount("VIP tables checked in", attendance.CheckedInVIPTableCount)
	s.addCount("VIP tables confirmed", attendance.ConfirmedVIPTableCount)
}

func (s section) addTicketSales(sales api.ReportTicketSales) {
	s.addCountAndAmount("Tickets sold by card", sales.Card.SoldCount, sales.Card.SoldCents)
	s.addCountAndAmount("Card tickets refunded", sales.Card.RefundedCount, sales.Card.RefundedCents)
	s.addCountAndAmount("Tickets sold by wallet", sales.Wallet.SoldCount, sales.Wallet.SoldCents)
	s.addCountAndAmount("Wallet tickets refunded", sales.Wallet.RefundedCount, sales.Wallet.RefundedCents)
	s.addCount("Complimentary tickets", sales.ComplimentaryCount)
	s.addAmount("Ticket sales less refunds", sales.NetCents)
}

func (s section) addTill(till api.ReportTill) {
	s.addAmount("Cashless sales", till.Cashless.NetCents)
	s.addCountAndAmount("Charges", till.Cashless.ChargeCount, till.Cashless.ChargedCents)
	s.addCountAndAmount("Charges reversed", till.Cashless.ReversalCount, till.Cashless.ReversedCents)
	s.addAmount("Top-ups", till.Topups.TotalCents)
	s.addAmount("Top-ups by card", till.Topups.CardCents)
	s.addAmount("Top-ups in cash", till.Topups.CashCents)
	s.addAmount("Top-ups by terminal", till.Topups.TerminalCents)
	s.addCountAndAmount("Top-ups reversed (already deducted)", till.Topups.ReversalCount, till.Topups.ReversedCents)
	s.addAmount("Payouts", till.Payouts.TotalCents)
	s.addAmount("Payouts in cash", till.Payouts.CashCents)
	s.addAmount("Payouts by terminal", till.Payouts.TerminalCents)
}

func (s section) addWalletBalances(balances api.ReportWalletBalances) {
	s.addAmount("Opening balance", balances.OpeningCents)
	s.addAmount("Top-ups", balances.TopupCents)
	s.addAmount("Charges", balances.ChargeCents)
	s.addAmount("Tickets and deposits", balances.OrderPaymentCents)
	s.addAmount("Refunds", balances.RefundCents)
	s.addAmount("Reversals", balances.ReversalCents)
	s.addAmount("Payouts", balances.PayoutCents)
	s.addAmount("Chargebacks", balances.ChargebackCents)
	s.addAmount("Forfeits", balances.ForfeitCents)
	s.addAmount("Outstanding balance", balances.ClosingCents)
}

func (s section) addCount(figure string, count int) {
	s.addRow(figure, strconv.Itoa(count), "")
}

func (s section) addAmount(figure string, amountCents int) {
	s.addRow(figure, "", formatDecimal(amountCents))
}

func (s section) addCountAndAmount(figure string, count, amountCents int) {
	s.addRow(figure, strconv.Itoa(count), formatDecimal(amountCents))
}

func (s section) addRow(figure, count, amount string) {
	s.table.rows = append(s.table.rows, []string{s.title, s.subject, figure, count, amount})
}

func formatDecimal(amountCents int) string {
	if amountCents < 0 {
		return "-" + formatDecimal(-amountCents)
	}
	return fmt.Sprintf("%d.%02d", amountCents/100, amountCents%100)
}

// neutralizeFormula puts an apostrophe before each character that would start a formula. That
// includes one after a semicolon, tab or line break, where Excel starts a cell in some locales.
func neutralizeFormula(text string) string {
	var neutralized strings.Builder
	isCellStart := true
	for _, character := range text {
		if isCellStart && strings.ContainsRune("=+-@＝＋－＠", character) {
			neutralized.WriteByte('\'')
		}
		neutralized.WriteRune(character)
		isCellStart = strings.ContainsRune(";\t\r\n", character) || isCellStart && (unicode.IsSpace(character) || character == '"')
	}
	return neutralized.String()
}
