package media_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/jpeg"
	"image/png"
	"mime/multipart"
	"os"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/app"
	"nightjar/internal/testutil"
)

// fixture is a server with an admin and a known media directory.
type fixture struct {
	*testutil.Server
	t         *testing.T
	admin     *testutil.Client
	directory string
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	directory := t.TempDir()
	server := testutil.NewServer(t, func(dependencies *app.Dependencies) { dependencies.MediaDirectory = directory })
	return fixture{Server: server, t: t, admin: server.CreateUser(api.RoleAdmin), directory: directory}
}

func (f fixture) postFile(fieldName string, content []byte, options ...testutil.RequestOption) testutil.Response {
	f.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile(fieldName, "flyer.jpg")
	require.NoError(f.t, err)
	_, err = part.Write(content)
	require.NoError(f.t, err)
	require.NoError(f.t, form.Close())
	return f.admin.Post("/admin/media", body.Bytes(), append(options, testutil.WithHeader("Content-Type", form.FormDataContentType()))...)
}

func (f fixture) uploadImage(content []byte) api.Image {
	f.t.Helper()
	return testutil.Decode[api.Image](f.postFile("file", content))
}

func (f fixture) getImageSize(path string) image.Point {
	f.t.Helper()
	header, err := jpeg.DecodeConfig(bytes.NewReader(f.NewAnonymousClient().Get(path).Body))
	require.NoError(f.t, err)
	return image.Pt(header.Width, header.Height)
}

func (f fixture) countFiles() int {
	f.t.Helper()
	entries, err := os.ReadDir(f.directory)
	require.NoError(f.t, err)
	return len(entries)
}

func encodePNG(t *testing.T, width, height int) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, width, height))))
	return content.Bytes()
}

// encodePNGHeader returns a PNG that declares a size and holds the pixels of a 1 by 1 image.
func encodePNGHeader(t *testing.T, width, height uint32) []byte {
	t.Helper()
	const chunkOffset, widthOffset, heightOffset, checksumOffset = 12, 16, 20, 29
	content := encodePNG(t, 1, 1)
	binary.BigEndian.PutUint32(content[widthOffset:], width)
	binary.BigEndian.PutUint32(content[heightOffset:], height)
	binary.BigEndian.PutUint32(content[checksumOffset:], crc32.ChecksumIEEE(content[chunkOffset:checksumOffset]))
	return content
}

// encodeRotatedJPEG returns a JPEG whose Exif orientation asks for a quarter turn.
func encodeRotatedJPEG(t *testing.T, width, height int) []byte {
	t.Helper()
	const exifSegment = "\xff\xe1\x00\x22Exif\x00\x00" + // APP1 marker and length.
		"MM\x00\x2a\x00\x00\x00\x08\x00\x01" + // Big-endian TIFF with one tag.
		"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + // Orientation 6.
		"\x00\x00\x00\x00"
	const startMarkerLength = 2
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return slices.Insert(content.Bytes(), startMarkerLength, []byte(exifSegment)...)
}
