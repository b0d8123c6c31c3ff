package notification_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/notification"
	"nightjar/internal/pagination"
	"nightjar/internal/testutil"
)

// recordNotices notifies recipient with the titles "Notice 1" to "Notice noticeCount".
func recordNotices(t *testing.T, server *testutil.Server, recipient *testutil.Client, noticeCount int) {
	t.Helper()
	for index := range noticeCount {
		require.NoError(t, server.DB.RunInTransaction(t.Context(), func(tx *database.Tx) error {
			return notification.Record(t.Context(), tx, notification.Notice{
				UserID:    recipient.UserID,
				Kind:      sqlc.NotificationKindRefund,
				Title:     fmt.Sprintf("Notice %d", index+1),
				Body:      "€18.00 is back in your wallet.",
				CreatedAt: server.Clock.Now(),
			})
		}))
	}
}

func getInbox(client *testutil.Client) api.NotificationPage {
	return testutil.Decode[api.NotificationPage](client.Get("/me/notifications"))
}

func markRead(client *testutil.Client, newest api.Notification) testutil.Response {
	return client.Post("/me/notifications/"+newest.ID.String()+"/read", nil)
}

func TestListNotificationsPagesNewestFirst(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest := server.CreateGuest(0)
	recordNotices(t, server, guest, pagination.PageSize+1)

	firstPage := getInbox(guest)
	require.NotNil(t, firstPage.NextCursor)
	lastPage := testutil.Decode[api.NotificationPage](guest.Get("/me/notifications?cursor=" + *firstPage.NextCursor))

	assert.Equal(t, "Notice 51", firstPage.Items[0].Title)
	require.Len(t, lastPage.Items, 1)
	assert.Equal(t, "Notice 1", lastPage.Items[0].Title)
	assert.Nil(t, lastPage.NextCursor)
}

func TestListNotificationsCountsUnreadBeyondPage(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest := server.CreateGuest(0)

	recordNotices(t, server, guest, pagination.PageSize+2)

	assert.Equal(t, pagination.PageSize+2, getInbox(guest).UnreadCount)
}

func TestListNotificationsOmitsThoseOfOtherUsers(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	recordNotices(t, server, server.CreateGuest(0), 1)

	assert.Equal(t, api.NotificationPage{Items: []api.Notification{}}, getInbox(server.CreateGuest(0)))
}

func TestMarkReadLeavesNewerNotificationsUnread(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest := server.CreateGuest(0)
	recordNotices(t, server, guest, 3)

	markRead(guest, getInbox(guest).Items[1]).RequireStatus(http.StatusNoContent)

	inbox := getInbox(guest)
	assert.Equal(t, 1, inbox.UnreadCount)
	assert.Equal(t, []bool{false, true, true}, []bool{inbox.Items[0].IsRead, inbox.Items[1].IsRead, inbox.Items[2].IsRead})
}

func TestMarkReadLeavesOtherInboxesUnread(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guest, otherGuest := server.CreateGuest(0), server.CreateGuest(0)
	recordNotices(t, server, otherGuest, 1)
	recordNotices(t, server, guest, 1)

	markRead(guest, getInbox(guest).Items[0]).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, getInbox(otherGuest).UnreadCount)
}

func TestMarkReadRejectsNotificationOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	owner := server.CreateGuest(0)
	recordNotices(t, server, owner, 1)

	markRead(server.CreateGuest(0), getInbox(owner).Items[0]).RequireRefusal(api.ErrorCodeNotFound)
}
