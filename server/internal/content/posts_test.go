package content_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/pagination"
	"nightjar/internal/testutil"
)

func newServerWithAdmin(t *testing.T) (*testutil.Server, *testutil.Client) {
	t.Helper()
	server := testutil.NewServer(t)
	return server, server.CreateUser(api.RoleAdmin)
}

func newPostInput(publishedAt time.Time) api.PostInput {
	return api.PostInput{Title: "The roof is open again", Body: "Perch is back.", PublishedAt: &publishedAt}
}

func createPost(admin *testutil.Client, input api.PostInput) api.Post {
	return testutil.Decode[api.Post](admin.Post("/admin/posts", input))
}

func listPosts(server *testutil.Server, query string) api.PostPage {
	return testutil.Decode[api.PostPage](server.NewAnonymousClient().Get("/posts" + query))
}

func TestListPostsPagesNewestFirst(t *testing.T) {
	t.Parallel()
	server, admin := newServerWithAdmin(t)
	var expectedPosts []api.Post
	for index := range pagination.PageSize + 1 {
		expectedPosts = append(expectedPosts, createPost(admin, newPostInput(testutil.StartTime.AddDate(0, 0, -index))))
	}

	firstPage := listPosts(server, "")

	require.NotNil(t, firstPage.NextCursor)
	assert.Equal(t, expectedPosts, slices.Concat(firstPage.Items, listPosts(server, "?cursor="+*firstPage.NextCursor).Items))
}

func TestListPostsShowsScheduledPostFromItsTime(t *testing.T) {
	t.Parallel()
	server, admin := newServerWithAdmin(t)
	post := createPost(admin, newPostInput(testutil.StartTime.Add(time.Hour)))
	require.Empty(t, listPosts(server, "").Items)

	server.Clock.Advance(time.Hour)

	assert.Equal(t, []api.Post{post}, listPosts(server, "").Items)
}

func TestGetPostHidesScheduledPost(t *testing.T) {
	t.Parallel()
	_, admin := newServerWithAdmin(t)
	post := createPost(admin, newPostInput(testutil.StartTime.Add(time.Hour)))

	admin.Get("/posts/" + post.ID.String()).RequireRefusal(api.ErrorCodeNotFound)
}

func TestListAdminPostsIncludesScheduledPost(t *testing.T) {
	t.Parallel()
	_, admin := newServerWithAdmin(t)
	post := createPost(admin, newPostInput(testutil.StartTime.Add(time.Hour)))

	assert.Equal(t, []api.Post{post}, testutil.Decode[api.PostPage](admin.Get("/admin/posts")).Items)
}

func TestPublicPostLinksEventOnlyWhilePublished(t *testing.T) {
	t.Parallel()
	server, admin := newServerWithAdmin(t)
	tonight, input := server.CreateTonightEvent(), newPostInput(testutil.StartTime)
	input.EventID = &tonight.ID
	postPath := "/posts/" + createPost(admin, input).ID.String()

	for status, expectedEvent := range map[api.EventStatus]*api.EventSummary{
		api.EventStatusPublished: &tonight, api.EventStatusDraft: nil, api.EventStatusCancelled: nil,
	} {
		server.SetEventStatus(tonight.ID, status)

		assert.Equal(t, expectedEvent, listPosts(server, "").Items[0].Event, status)
		assert.Equal(t, expectedEvent, testutil.Decode[api.Post](admin.Get(postPath)).Event, status)
	}
}

func TestGetAdminPostLinksDraftEvent(t *testing.T) {
	t.Parallel()
	server, admin := newServerWithAdmin(t)
	input := newPostInput(testutil.StartTime)
	input.EventID = new(server.CreateTonightEvent().ID)
	server.SetEventStatus(*input.EventID, api.EventStatusDraft)

	post := testutil.Decode[api.Post](admin.Get("/admin/posts/" + createPost(admin, input).ID.String()))

	assert.NotNil(t, post.Event)
}

func TestDeleteEventKeepsLinkedPost(t *testing.T) {
	t.Parallel()
	server, admin := newServerWithAdmin(t)
	input := newPostInput(testutil.StartTime)
	input.EventID = new(server.CreateTonightEvent().ID)
	createPost(admin, input)

	admin.Delete("/admin/events/" + input.EventID.String()).RequireStatus(http.StatusNoContent)

	assert.Len(t, listPosts(server, "").Items, 1)
}

func TestCreatePostPublishesNowByDefault(t *testing.T) {
	t.Parallel()
	_, admin := newServerWithAdmin(t)

	assert.Equal(t, testutil.StartTime, createPost(admin, api.PostInput{Title: "News", Body: "Text"}).PublishedAt)
}

func TestCreatePostRejectsUnknownEvent(t *testing.T) {
	t.Parallel()
	_, admin := newServerWithAdmin(t)
	input := newPostInput(testutil.StartTime)
	input.EventID = new(uuid.New())

	assert.Contains(t, admin.Post("/admin/posts", input).RequireRefusal(api.ErrorCodeValidationFailed).Fields, "eventId")
}

func TestUpdatePostKeepsTimeByDefault(t *testing.T) {
	t.Parallel()
	_, admin := newServerWithAdmin(t)
	post := createPost(admin, newPostInput(testutil.StartTime.Add(-time.Hour)))

	updated := testutil.Decode[api.Post](admin.Put(testutil.FormatEditPath("posts", post.ID, post.Version), api.PostInput{Title: "News", Body: "Text"}))

	assert.Equal(t, api.Post{ID: post.ID, Version: 2, Title: "News", Body: "Text", PublishedAt: post.PublishedAt}, updated)
}

func TestUpdatePostRejectsOutdatedVersion(t *testing.T) {
	t.Parallel()
	_, admin := newServerWithAdmin(t)
	input := newPostInput(testutil.StartTime)
	path := testutil.FormatEditPath("posts", createPost(admin, input).ID, 1)
	admin.Put(path, input).RequireStatus(http.StatusOK)

	admin.Put(path, input).RequireRefusal(api.ErrorCodeEditConflict)
}

func TestDeletePostRemovesIt(t *testing.T) {
	t.Parallel()
	server, admin := newServerWithAdmin(t)

	admin.Delete("/admin/posts/" + createPost(admin, newPostInput(testutil.StartTime)).ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listPosts(server, "").Items)
}
