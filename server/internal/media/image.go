package media

import (
	"regexp"

	"github.com/google/uuid"

	"nightjar/api"
)

// URLPrefix is the path under which the media directory is served.
const URLPrefix = "/media"

var fileNamePattern = regexp.MustCompile(`^[0-9a-f-]{36}(-thumbnail)?\.jpg$`)

// IsImageFileName reports whether fileName has the form of a stored image's name.
func IsImageFileName(fileName string) bool {
	return fileNamePattern.MatchString(fileName)
}

// DescribeImage returns the paths of a stored image, or nil when imageID is nil.
func DescribeImage(imageID *uuid.UUID) *api.Image {
	if imageID == nil {
		return nil
	}
	return &api.Image{
		ID:            *imageID,
		Path:          URLPrefix + "/" + formatFileName(*imageID),
		ThumbnailPath: URLPrefix + "/" + formatThumbnailFileName(*imageID),
	}
}

func formatFileName(imageID uuid.UUID) string {
	return imageID.String() + ".jpg"
}

func formatThumbnailFileName(imageID uuid.UUID) string {
	return imageID.String() + "-thumbnail.jpg"
}
