package seed

import "time"

// The keys of the events, which are also their titles, except for lastNight.
const (
	lastNight       = "last night"
	slowEclipse     = "Slow Eclipse"
	apricotDusk     = "Apricot Dusk"
	loadBearing     = "Load Bearing"
	mothHours       = "Moth Hours"
	mercuryBath     = "Mercury Bath"
	thousandMirrors = "Thousand Mirrors"
	beamTheory      = "Beam Theory"
	phaseDrift      = "Phase Drift"
)

const (
	earlyBird        = "Early bird"
	generalAdmission = "General admission"
	fastLane         = "Fast lane"

	mainFloor = "Main Floor"
	theNest   = "The Nest"
	terrace   = "Terrace"
)

type eventFixture struct {
	key, title, venueName             string
	dayOffset, startHour, startMinute int
	duration                          time.Duration
	dressCode, description            string
	ticketTypes                       []ticketTypeFixture
	slots                             []slotFixture
}

type ticketTypeFixture struct {
	name                              string
	priceCents, stock, remainingCount int
}

// slotFixture counts its minutes from the event's start.
type slotFixture struct {
	djName, floor          string
	startMinute, endMinute int
}

var program = []eventFixture{
	{
		key: lastNight, title: phaseDrift, venueName: clubName, dayOffset: -1, startHour: 23, duration: 7 * time.Hour,
		dressCode:   "Come as you are",
		description: "Two loops, slightly out of step, all night long.",
		ticketTypes: []ticketTypeFixture{{earlyBird, 1400, 80, 0}, {generalAdmission, 1800, 260, 14}, {fastLane, 2600, 40, 6}},
		slots:       []slotFixture{{teo, mainFloor, 0, 210}, {ilka, mainFloor, 210, 420}, {sable, theNest, 60, 300}},
	},
	{
		key: slowEclipse, title: slowEclipse, venueName: clubName, dayOffset: 0, startHour: 23, duration: 7 * time.Hour,
		dressCode:   "All black",
		description: "Deep techno until the light returns. All six residents play across two floors, and the Main Floor gets darker by the hour.",
		ticketTypes: []ticketTypeFixture{{earlyBird, 1400, 80, 0}, {generalAdmission, 1800, 260, 40}, {fastLane, 2600, 40, 12}},
		slots: []slotFixture{
			{teo, mainFloor, 0, 120}, {ilka, mainFloor, 120, 270}, {odo, mainFloor, 270, 420},
			{sable, theNest, 30, 150}, {nuvia, theNest, 150, 300}, {renzo, theNest, 300, 390},
		},
	},
	{
		key: apricotDusk, title: apricotDusk, venueName: rooftopName, dayOffset: 1, startHour: 18, duration: 6 * time.Hour,
		dressCode:   "Sunglasses",
		description: "Balearic sounds above the city. Come for the sunset, and bring a layer for afterwards.",
		ticketTypes: []ticketTypeFixture{{generalAdmission, 1200, 100, 6}, {fastLane, 1800, 20, 3}},
		slots:       []slotFixture{{sable, terrace, 0, 150}, {renzo, terrace, 150, 360}},
	},
	{
		key: loadBearing, title: loadBearing, venueName: clubName, dayOffset: 6, startHour: 23, startMinute: 30, duration: 6*time.Hour + 30*time.Minute,
		dressCode:   "Boots",
		description: "Hard techno with no soft edges, and the first full test of our new bass cabinets.",
		ticketTypes: []ticketTypeFixture{{generalAdmission, 1600, 220, 0}},
		slots:       []slotFixture{{ilka, mainFloor, 0, 180}, {odo, mainFloor, 180, 390}, {teo, theNest, 30, 270}},
	},
	{
		key: mothHours, title: mothHours, venueName: clubName, dayOffset: 7, startHour: 23, duration: 7 * time.Hour,
		dressCode:   "Something with wings",
		description: "House for night creatures. Warm lights, long blends and room to dance.",
		ticketTypes: []ticketTypeFixture{{earlyBird, 1200, 60, 0}, {generalAdmission, 1600, 240, 170}},
		slots:       []slotFixture{{nuvia, mainFloor, 0, 180}, {renzo, mainFloor, 180, 420}, {sable, theNest, 60, 300}},
	},
	{
		key: mercuryBath, title: mercuryBath, venueName: clubName, dayOffset: 13, startHour: 23, duration: 7 * time.Hour,
		dressCode:   "Silver",
		description: "Liquid electro and polished breaks, from the first record to the last.",
		ticketTypes: []ticketTypeFixture{{generalAdmission, 1800, 260, 196}, {fastLane, 2600, 40, 31}},
		slots:       []slotFixture{{sable, mainFloor, 0, 180}, {teo, mainFloor, 180, 420}, {odo, theNest, 90, 300}},
	},
	{
		key: thousandMirrors, title: thousandMirrors, venueName: clubName, dayOffset: 14, startHour: 23, duration: 7 * time.Hour,
		dressCode:   "Sequins welcome",
		description: "Disco and Italo under every mirror ball that we own.",
		ticketTypes: []ticketTypeFixture{{earlyBird, 1400, 60, 18}, {generalAdmission, 2000, 260, 240}},
		slots:       []slotFixture{{nuvia, mainFloor, 0, 150}, {renzo, mainFloor, 150, 420}, {teo, theNest, 60, 240}},
	},
	{
		key: beamTheory, title: beamTheory, venueName: clubName, dayOffset: 20, startHour: 23, duration: 7 * time.Hour,
		dressCode:   "Reflective",
		description: "Trance, haze and lasers. This night uses strobe lighting throughout.",
		ticketTypes: []ticketTypeFixture{{generalAdmission, 2200, 300, 262}},
		slots:       []slotFixture{{ilka, mainFloor, 0, 180}, {sable, mainFloor, 180, 420}, {odo, theNest, 120, 330}},
	},
	{
		key: phaseDrift, title: phaseDrift, venueName: clubName, dayOffset: 21, startHour: 23, duration: 7 * time.Hour,
		dressCode:   "Come as you are",
		description: "Two loops, slightly out of step, all night long.",
		ticketTypes: []ticketTypeFixture{{generalAdmission, 1800, 200, 140}, {fastLane, 2600, 30, 8}},
		slots:       []slotFixture{{teo, mainFloor, 0, 210}, {ilka, mainFloor, 210, 420}, {odo, theNest, 60, 300}},
	},
}
