package media_test

import (
	"bytes"
	"image"
	"image/gif"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
)

func TestUploadImageStoresFullSizeAndThumbnail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	stored := f.uploadImage(encodePNG(t, 2000, 500))

	assert.Equal(t, image.Pt(1600, 400), f.getImageSize(stored.Path))
	assert.Equal(t, image.Pt(480, 120), f.getImageSize(stored.ThumbnailPath))
}

func TestUploadImageAcceptsWebP(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	content, err := os.ReadFile("testdata/violet-30x20.webp")
	require.NoError(t, err)

	assert.Equal(t, image.Pt(30, 20), f.getImageSize(f.uploadImage(content).Path))
}

func TestUploadImageAppliesExifOrientation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, image.Pt(20, 30), f.getImageSize(f.uploadImage(encodeRotatedJPEG(t, 30, 20)).Path))
}

func TestUploadImageRemovesMetadata(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.admin.Get(f.uploadImage(encodeRotatedJPEG(t, 30, 20)).Path)

	response.RequireStatus(http.StatusOK)
	assert.NotContains(t, string(response.Body), "Exif")
}

func TestUploadImageRefusalNamesCauseAndStoresNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var gifContent bytes.Buffer
	require.NoError(t, gif.Encode(&gifContent, image.NewGray(image.Rect(0, 0, 2, 2)), nil))

	for _, testCase := range []struct {
		content      []byte
		expectedCode api.ErrorCode
	}{
		{nil, api.ErrorCodeImageUnsupported},
		{[]byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`), api.ErrorCodeImageUnsupported},
		{gifContent.Bytes(), api.ErrorCodeImageUnsupported},
		{encodePNG(t, 30, 20)[:20], api.ErrorCodeImageCorrupt},
		{encodePNGHeader(t, 30, 20), api.ErrorCodeImageCorrupt},
		{encodePNGHeader(t, 10_000, 5_001), api.ErrorCodeImageTooLarge},
		{encodePNGHeader(t, 30_001, 1), api.ErrorCodeImageTooLarge},
	} {
		f.postFile("file", testCase.content).RequireRefusal(testCase.expectedCode)
	}

	assert.Zero(t, f.countFiles())
}

func TestUploadImageRejectsOversizedChunkedBody(t *testing.T) {
	t.Parallel()
	omitLength := func(request *http.Request) { request.ContentLength = -1 }

	newFixture(t).postFile("file", make([]byte, 15<<20), omitLength).RequireRefusal(api.ErrorCodeBodyTooLarge)
}

func TestUploadImageRequiresFileField(t *testing.T) {
	t.Parallel()

	refusal := newFixture(t).postFile("photo", encodePNG(t, 1, 1)).RequireRefusal(api.ErrorCodeValidationFailed)

	assert.Contains(t, refusal.Fields, "file")
}

func TestUploadImageRejectsJSONBody(t *testing.T) {
	t.Parallel()

	newFixture(t).admin.Post("/admin/media", map[string]string{"file": "flyer.jpg"}).RequireRefusal(api.ErrorCodeValidationFailed)
}

func TestGetImageIsCachedAsImmutable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.NewAnonymousClient().Get(f.uploadImage(encodePNG(t, 1, 1)).Path)

	assert.Equal(t, "public, max-age=31536000, immutable", response.Header.Get("Cache-Control"))
}

func TestGetMissingImageIsNotCached(t *testing.T) {
	t.Parallel()

	response := newFixture(t).NewAnonymousClient().Get("/media/" + uuid.NewString() + ".jpg")

	response.RequireRefusal(api.ErrorCodeNotFound)
	assert.NotContains(t, response.Header.Get("Cache-Control"), "max-age")
}

func TestGetMediaServesNoListingOrOtherFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	partialFileName := uuid.NewString() + ".jpg.partial"
	require.NoError(t, os.WriteFile(filepath.Join(f.directory, partialFileName), encodePNG(t, 1, 1), 0o600))

	for _, path := range []string{"/media", "/media/", "/media/.", "/media/..", "/media/" + partialFileName} {
		f.NewAnonymousClient().Get(path).RequireRefusal(api.ErrorCodeNotFound)
	}
}
