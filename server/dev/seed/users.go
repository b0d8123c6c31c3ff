package seed

import (
	"context"
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"strings"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/database"
)

var (
	guestFirstNames = []string{
		"Alma", "Bastian", "Cleo", "Dario", "Elif", "Finn", "Greta", "Hugo", "Ines", "Jakob",
		"Kaja", "Luca", "Milena", "Nils", "Oona", "Pavel", "Rosa", "Samir", "Thea", "Yuki",
	}
	guestLastNames = []string{
		"Albrecht", "Baptiste", "Costa", "Demir", "Eriksen", "Falk", "Grabowski", "Horvat", "Ibarra", "Janssen", "Kowal", "Moreau",
	}
)

// account is an entry of test-logins.json, or a generated guest.
type account struct {
	Label       string   `json:"label"`
	Email       string   `json:"email"`
	DisplayName string   `json:"displayName"`
	BirthDate   string   `json:"birthDate"`
	Role        api.Role `json:"role"`
}

type login struct {
	account
	id uuid.UUID
}

// logins holds the test logins that take part in the history.
type logins struct {
	guest, friend, door, cashier login
}

func (s *seeder) queueUsers(context.Context) error {
	accounts, err := readTestLogins(filepath.Join(s.devDirectory, "test-logins.json"))
	if err != nil {
		return err
	}
	s.queueGuests()
	loginsByLabel := map[string]login{}
	for _, account := range accounts {
		loginsByLabel[account.Label] = login{account: account, id: s.queueUser(account)}
	}
	s.logins = logins{
		guest: loginsByLabel["Guest"], friend: loginsByLabel["Friend"], door: loginsByLabel["Door"], cashier: loginsByLabel["Cashier"],
	}
	return nil
}

func (s *seeder) queueGuests() {
	for _, lastName := range guestLastNames {
		for _, firstName := range guestFirstNames {
			s.guestIDs = append(s.guestIDs, s.queueUser(account{
				Email:       strings.ToLower(firstName + "." + lastName + "@example.com"),
				DisplayName: firstName + " " + lastName,
				BirthDate:   s.now.AddDate(-20-s.random.IntN(20), 0, -s.random.IntN(365)).Format("2006-01-02"),
				Role:        api.RoleGuest,
			}))
		}
	}
}

func (s *seeder) queueUser(account account) uuid.UUID {
	userID := database.NewID()
	s.historyBatch.Queue(`INSERT INTO users (id, email, display_name, birth_date, role, created_at) VALUES ($1, $2, $3, $4::text::date, $5, $6)`,
		userID, account.Email, account.DisplayName, account.BirthDate, string(account.Role), s.now.Add(-60*day))
	s.historyBatch.Queue(`INSERT INTO wallets (user_id) VALUES ($1)`, userID)
	return userID
}

func readTestLogins(path string) ([]account, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read test logins: %w", err)
	}
	var accounts []account
	if err := json.Unmarshal(content, &accounts); err != nil {
		return nil, fmt.Errorf("decode %s: %w", path, err)
	}
	return accounts, nil
}
