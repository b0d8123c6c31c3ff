package seed

import (
	"context"
	"fmt"
	"time"

	"nightjar/api"
)

const (
	ilka  = "Ilka Varnay"
	nuvia = "Nuvia Kess"
	odo   = "Odo Marrow"
	renzo = "Renzo Quill"
	sable = "Sable Oriel"
	teo   = "Teo Halvik"
)

var djs = []api.DJInput{
	{Name: ilka, Genres: []string{"Deep techno", "Hypnotic"},
		Bio: "Ilka played our opening night and has held the Main Floor ever since. She builds slowly, on three decks, and never looks at the clock."},
	{Name: nuvia, Genres: []string{"House", "Disco", "Broken beat"},
		Bio: "Nuvia started behind our cloakroom counter and now runs The Nest. Expect warm basslines, long blends and one record nobody can name."},
	{Name: odo, Genres: []string{"Hard techno", "Industrial"},
		Bio: "Odo welds stage rigs by day, and it shows. Fast, heavy and exact: the one we call when the night needs closing."},
	{Name: renzo, Genres: []string{"Italo", "Disco", "Balearic"},
		Bio: "Renzo inherited four thousand records from an uncle in Rimini and is still working through them, one sunrise at a time."},
	{Name: sable, Genres: []string{"Trance", "Breaks", "Ambient"},
		Bio: "Sable scores films during the week and brings the same sense of plot to the booth. Stay for the last ten minutes."},
	{Name: teo, Genres: []string{"Dub techno", "Electro", "Minimal"},
		Bio: "Teo tuned our sound system and knows what it can do. His warm-up sets are the reason that regulars come early."},
}

var posts = []struct {
	title, body, imageName, eventKey string
	age                              time.Duration
}{
	{title: "The roof is open again", imageName: "rooftop-season", eventKey: apricotDusk, age: 2 * time.Hour,
		body: "Perch is back for the season. Same wallet, same coins, eleven floors up."},
	{title: "New sound on the Main Floor", imageName: "new-sound-system", eventKey: loadBearing, age: 2 * day,
		body: "Twelve new bass cabinets, tuned over three sleepless weeks. You will feel the difference before you hear it. Earplugs are free at every bar."},
	{title: "Crack the Code is back", age: 3 * day,
		body: "Four digits, six guesses and 500 coins for the first to get it. You will find the game under Bonus."},
	{title: "About that closing set", imageName: "closing-set", eventKey: slowEclipse, age: 6 * day,
		body: "Ilka Varnay was booked until six and the lights came on at eight. Thank you to everyone who stayed. She is back for Slow Eclipse."},
}

var faqEntries = []api.FAQEntryInput{
	{Category: "Tickets", Question: "Where is my ticket?",
		Answer: "In the Tickets tab. Its code changes every 30 seconds, so a screenshot will not get you in."},
	{Category: "Tickets", Question: "Can I give my ticket to a friend?",
		Answer: "Yes, until the event starts. Tap Share on the ticket and enter their e-mail address. You can cancel until they accept."},
	{Category: "Tickets", Question: "What happens if an event is cancelled?",
		Answer: "The person who bought the ticket gets the full price back. We will let you know in the app and by e-mail."},
	{Category: "At the door", Question: "How old do I need to be?",
		Answer: "18 or over. Bring a photo ID, even if you have a ticket."},
	{Category: "At the door", Question: "What if I have no signal, or my phone dies?",
		Answer: "Your ticket works without a connection. If your phone is dead, the door team can find you by name and check your ID."},
	{Category: "At the door", Question: "Is the club step-free?",
		Answer: "Yes. Both floors and the rooftop can be reached by lift, and each has an accessible toilet."},
	{Category: "Wallet and coins", Question: "How do I pay at the bar?",
		Answer: "Top up your wallet in the app or at any bar, then show your pay code. It works at Nightjar Club and Perch Rooftop."},
	{Category: "Wallet and coins", Question: "How do I earn coins?",
		Answer: "You get 1 coin for every full €1 that you pay by wallet at the bar. Spend them on rewards under Bonus."},
	{Category: "Wallet and coins", Question: "Can I get my balance back?",
		Answer: "Yes. Ask for a manager at either venue and show your pay code."},
	{Category: "VIP", Question: "How does the deposit work?",
		Answer: "It counts toward your minimum spend. It goes back to your wallet if we decline, or if you cancel more than 48 hours before the event."},
	{Category: "VIP", Question: "Does my party need tickets?",
		Answer: "No. Your booking's code admits the whole party once, so arrive together."},
}

func (s *seeder) createDJs(ctx context.Context) error {
	for _, input := range djs {
		input.PhotoID = s.getImageID("dj", input.Name)
		dj, err := s.services.Content.CreateDJ(ctx, input)
		if err != nil {
			return fmt.Errorf("create DJ %s: %w", input.Name, err)
		}
		s.djIDsByName[dj.Name] = dj.ID
	}
	return nil
}

func (s *seeder) createPosts(ctx context.Context) error {
	for _, post := range posts {
		input := api.PostInput{Title: post.title, Body: post.body, ImageID: s.getImageID("news", post.imageName), PublishedAt: new(s.now.Add(-post.age))}
		if event, isLinked := s.eventsByKey[post.eventKey]; isLinked {
			input.EventID = &event.ID
		}
		if _, err := s.services.Content.CreatePost(ctx, input); err != nil {
			return fmt.Errorf("create post %q: %w", post.title, err)
		}
	}
	return nil
}

func (s *seeder) createFAQ(ctx context.Context) error {
	for _, input := range faqEntries {
		if _, err := s.services.Content.CreateFAQEntry(ctx, input); err != nil {
			return fmt.Errorf("create FAQ entry %q: %w", input.Question, err)
		}
	}
	return nil
}
