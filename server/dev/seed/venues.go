package seed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/database"
)

const (
	clubName    = "Nightjar Club"
	rooftopName = "Perch Rooftop"

	balconyTable    = "Balcony Table"
	moonBooth       = "Moon Booth"
	backstageLounge = "Backstage Lounge"
)

// The phone numbers are in the range that the German regulator reserves for fiction.
var venues = []api.VenueInput{
	{
		Name:     clubName,
		Address:  "Kesselgasse 12, 10997 Berlin",
		Hours:    "Event nights: 22:30–06:00\nBox office: from 22:00",
		TimeZone: timeZone,
		HouseRules: "18 and over. Bring a photo ID.\nNo photos or videos on the dance floors.\n" +
			"No racism, sexism or harassment. Tell anyone on our team and we will act.\n" +
			"Drinks stay inside, and our neighbours are asleep.",
		Phone: "+49 30 23125 010",
		Email: "hello@example.com",
	},
	{
		Name:       rooftopName,
		Address:    "Speicherufer 4, 11th floor, 10245 Berlin",
		Hours:      "Every day: 17:00–01:00\nClosed in storms",
		TimeZone:   timeZone,
		HouseRules: "18 and over. Bring a photo ID.\nNo glass near the railing.\nSmoking on the north terrace only.",
		Phone:      "+49 30 23125 020",
		Email:      "perch@example.com",
	},
}

type vipArea struct {
	id            uuid.UUID
	name          string
	capacity      int
	minSpendCents int
	depositCents  int
}

var vipAreas = []vipArea{
	{name: balconyTable, capacity: 4, minSpendCents: 20000, depositCents: 3000},
	{name: moonBooth, capacity: 6, minSpendCents: 35000, depositCents: 5000},
	{name: backstageLounge, capacity: 12, minSpendCents: 80000, depositCents: 10000},
}

func (s *seeder) createVenues(ctx context.Context) error {
	for _, input := range venues {
		venue, err := s.services.Venues.CreateVenue(ctx, input)
		if err != nil {
			return fmt.Errorf("create venue %s: %w", input.Name, err)
		}
		s.venueIDsByName[venue.Name] = venue.ID
	}
	return nil
}

func (s *seeder) queueVIPAreas() {
	for _, area := range vipAreas {
		area.id = database.NewID()
		s.vipAreasByName[area.name] = area
		s.historyBatch.Queue(`INSERT INTO vip_areas (id, venue_id, name, capacity, min_spend_cents, deposit_cents) VALUES ($1, $2, $3, $4, $5, $6)`,
			area.id, s.venueIDsByName[clubName], area.name, area.capacity, area.minSpendCents, area.depositCents)
	}
}
