package media_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/testutil"
)

const day = 24 * time.Hour

func (f fixture) createDJWithPhoto() api.DJ {
	photoID := f.uploadImage(encodePNG(f.t, 1, 1)).ID
	return testutil.Decode[api.DJ](f.admin.Post("/admin/djs", api.DJInput{Name: "Nuvia Kess", PhotoID: &photoID, Genres: []string{}}))
}

func (f fixture) runJobsAfter(duration time.Duration) {
	f.Clock.Advance(duration)
	f.RunJobs()
}

func TestCleanupDeletesImageUnusedForOneDay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.uploadImage(encodePNG(t, 1, 1))
	f.runJobsAfter(day - time.Second)
	require.Equal(t, 2, f.countFiles())

	f.runJobsAfter(time.Second)

	assert.Zero(t, f.countFiles())
	assert.Zero(t, f.QueryInt(`SELECT count(*) FROM images`))
}

func TestCleanupKeepsFlyersPhotosAndPostImages(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createDJWithPhoto()
	f.ExecSQL(`UPDATE events SET flyer_id = $2 WHERE id = $1`, f.CreateTonightEvent().ID, f.uploadImage(encodePNG(t, 1, 1)).ID)
	f.admin.Post("/admin/posts", api.PostInput{Title: "News", Body: "Text", ImageID: new(f.uploadImage(encodePNG(t, 1, 1)).ID)}).RequireStatus(http.StatusCreated)

	f.runJobsAfter(2 * day)

	assert.Equal(t, 6, f.countFiles())
}

func TestCleanupCountsFromLastUse(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	dj := f.createDJWithPhoto()
	f.runJobsAfter(2 * day)
	f.admin.Delete("/admin/djs/" + dj.ID.String()).RequireStatus(http.StatusNoContent)

	f.runJobsAfter(time.Hour)

	f.admin.Get(dj.Photo.Path).RequireStatus(http.StatusOK)
}
