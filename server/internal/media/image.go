package media

import (
	"github.com/google/uuid"

	"nightjar/api"
)

// URLPrefix is the path under which the media directory is served.
const URLPrefix = "/media"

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
