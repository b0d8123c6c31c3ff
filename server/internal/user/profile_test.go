package user_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"nightjar/api"
	"nightjar/internal/testutil"
)

func updateProfile(client *testutil.Client, displayName, birthDate string) testutil.Response {
	return client.Put("/me/profile", map[string]string{"displayName": displayName, "birthDate": birthDate})
}

func getCurrentUser(client *testutil.Client) api.User {
	return testutil.Decode[api.User](client.Get("/me"))
}

func TestUpdateProfileCompletesNewAccount(t *testing.T) {
	t.Parallel()
	guest, _ := testutil.NewServer(t).SignIn("guest@example.com", nil)

	user := testutil.Decode[api.User](updateProfile(guest, " Zoë \n Okafor ", "2001-05-09"))

	assert.Equal(t, "Zoë Okafor", user.DisplayName)
	assert.Equal(t, "2001-05-09", user.BirthDate.String())
	assert.Equal(t, user, getCurrentUser(guest))
}

func TestUpdateProfileKeepsOmittedBirthDate(t *testing.T) {
	t.Parallel()
	guest := testutil.NewServer(t).CreateGuest(0)

	user := testutil.Decode[api.User](guest.Put("/me/profile", api.ProfileInput{DisplayName: "Mara"}))

	assert.Equal(t, "2000-03-14", user.BirthDate.String())
}

func TestUpdateProfileAcceptsUnchangedBirthDate(t *testing.T) {
	t.Parallel()
	guest := testutil.NewServer(t).CreateGuest(0)

	assert.Equal(t, "Mara", testutil.Decode[api.User](updateProfile(guest, "Mara", "2000-03-14")).DisplayName)
}

func TestUpdateProfileRejectsChangedBirthDate(t *testing.T) {
	t.Parallel()
	guest := testutil.NewServer(t).CreateGuest(0)
	expectedUser := getCurrentUser(guest)

	updateProfile(guest, "Mara", "1990-01-01").RequireRefusal(api.ErrorCodeBirthDateLocked)

	assert.Equal(t, expectedUser, getCurrentUser(guest))
}

func TestUpdateProfileAcceptsOneOfConcurrentBirthDates(t *testing.T) {
	t.Parallel()
	guest, _ := testutil.NewServer(t).SignIn("guest@example.com", nil)
	birthDates := []string{"1990-01-01", "2012-01-01"}

	responses := testutil.SendConcurrently(2, func(index int) testutil.Response { return updateProfile(guest, "Mara", birthDates[index]) })

	assert.Equal(t, map[api.ErrorCode]int{testutil.Success: 1, api.ErrorCodeBirthDateLocked: 1}, testutil.CountOutcomes(responses))
}

func TestUpdateProfileRejectsInvalidBirthDate(t *testing.T) {
	t.Parallel()
	guest, _ := testutil.NewServer(t).SignIn("guest@example.com", nil)

	for _, birthDate := range []string{"2027-06-13", "1899-12-31", "2001-02-30", "14.03.2000", ""} {
		updateProfile(guest, "Mara", birthDate).RequireRefusal(api.ErrorCodeValidationFailed)
	}

	assert.Nil(t, getCurrentUser(guest).BirthDate)
}

func TestUpdateProfileRejectsInvalidDisplayName(t *testing.T) {
	t.Parallel()
	guest := testutil.NewServer(t).CreateGuest(0)

	for _, displayName := range []string{"", "  ", "\u00a0", "\u200b", "Mara\x00"} {
		refusal := guest.Put("/me/profile", api.ProfileInput{DisplayName: displayName}).RequireRefusal(api.ErrorCodeValidationFailed)

		assert.Contains(t, refusal.Fields, "displayName")
	}
}
