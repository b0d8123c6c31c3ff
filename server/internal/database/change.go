package database

import "github.com/google/uuid"

// Topic names the kind of data that a transaction changed.
type Topic string

// The topics, each with the fields of Change that it sets.
const (
	TopicStock         Topic = "stock"         // EventID; public
	TopicEvent         Topic = "event"         // EventID; public
	TopicRound         Topic = "round"         // public
	TopicAdmissions    Topic = "admissions"    // EventID; door staff and admins
	TopicVIPRequests   Topic = "vipRequests"   // admins
	TopicWallet        Topic = "wallet"        // UserID
	TopicTickets       Topic = "tickets"       // UserID
	TopicVIPBookings   Topic = "vipBookings"   // UserID
	TopicVouchers      Topic = "vouchers"      // UserID
	TopicNotifications Topic = "notifications" // UserID
)

// Change tells connected apps which data is outdated. Equal changes are coalesced.
type Change struct {
	Topic   Topic
	UserID  uuid.UUID
	EventID uuid.UUID
}
