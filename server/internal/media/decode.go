package media

import (
	"errors"
	"fmt"
	"image"
	"io"
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the decoder; imaging registers JPEG and PNG.

	"nightjar/api"
	"nightjar/internal/apperror"
)

const (
	maximumPixelCount = 50_000_000
	// maximumSourceSide bounds the resampling filter's table, which grows with the longer side alone.
	maximumSourceSide = 30_000
)

var supportedFormats = []string{"jpeg", "png", "webp"}

var (
	errUnsupported = apperror.New(apperror.KindInvalid, api.ErrorCodeImageUnsupported, "expected a JPEG, PNG or WebP image")
	errCorrupt     = apperror.New(apperror.KindInvalid, api.ErrorCodeImageCorrupt, "the image data is corrupt or truncated")
	errTooLarge    = apperror.New(apperror.KindTooLarge, api.ErrorCodeImageTooLarge,
		fmt.Sprintf("the image exceeds %d pixels in total or %d pixels on one side", maximumPixelCount, maximumSourceSide))
)

// decodeImage returns the upright pixels of source. It checks the header before it allocates them.
func decodeImage(source *io.SectionReader) (image.Image, error) {
	if err := validateHeader(io.NewSectionReader(source, 0, source.Size())); err != nil {
		return nil, err
	}
	pixels, err := imaging.Decode(source, imaging.AutoOrientation(true))
	if err != nil || pixels.Bounds().Empty() {
		return nil, errCorrupt
	}
	return pixels, nil
}

func validateHeader(source io.Reader) error {
	header, format, err := image.DecodeConfig(source)
	switch {
	case errors.Is(err, image.ErrFormat), !slices.Contains(supportedFormats, format):
		return errUnsupported
	case err != nil:
		return errCorrupt
	case max(header.Width, header.Height) > maximumSourceSide, header.Width*header.Height > maximumPixelCount:
		return errTooLarge
	}
	return nil
}
