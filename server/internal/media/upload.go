package media

import (
	"context"
	"errors"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	"io"
	"os"
	"path/filepath"

	"github.com/disintegration/imaging"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

const (
	maximumImageSide     = 1600
	maximumThumbnailSide = 480
	jpegQuality          = 85
	partialFileSuffix    = ".partial"
)

// ErrImageNotFound refuses a reference to an image that was never uploaded or has been deleted.
var ErrImageNotFound = apperror.NewConflict(api.ErrorCodeImageNotFound, "the image does not exist; upload it again")

// UploadImage re-encodes source as a full-size and a thumbnail JPEG without metadata.
func (s *Service) UploadImage(ctx context.Context, source io.Reader) (api.Image, error) {
	// The upload goes to disk first, so that a slow sender holds neither memory nor the limiter.
	spoolFile, err := os.CreateTemp("", "nightjar-upload-")
	if err != nil {
		return api.Image{}, fmt.Errorf("create spool file: %w", err)
	}
	defer os.Remove(spoolFile.Name())
	defer spoolFile.Close()
	byteCount, err := io.Copy(spoolFile, source)
	if errors.Is(err, io.ErrUnexpectedEOF) {
		return api.Image{}, errCorrupt
	}
	if err != nil {
		return api.Image{}, fmt.Errorf("receive upload: %w", err)
	}
	pixels, err := s.decodeAndResize(ctx, io.NewSectionReader(spoolFile, 0, byteCount))
	if err != nil {
		return api.Image{}, err
	}
	return s.storeImage(ctx, pixels)
}

func (s *Service) decodeAndResize(ctx context.Context, source *io.SectionReader) (image.Image, error) {
	if err := s.decodeLimiter.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for the decode limiter: %w", err)
	}
	defer s.decodeLimiter.Release(1)
	pixels, err := decodeImage(source)
	if err != nil {
		return nil, err
	}
	return resizeToFit(pixels, maximumImageSide), nil
}

// storeImage inserts the row first, so that the cleanup job finds the files of an interrupted write.
func (s *Service) storeImage(ctx context.Context, pixels image.Image) (api.Image, error) {
	imageID := database.NewID()
	if err := s.db.InsertImage(ctx, sqlc.InsertImageParams{ID: imageID, LastUsedAt: s.clock.Now()}); err != nil {
		return api.Image{}, fmt.Errorf("insert image: %w", err)
	}
	if err := os.MkdirAll(s.directory, 0o750); err != nil {
		return api.Image{}, fmt.Errorf("create media directory: %w", err)
	}
	err := errors.Join(
		writeJPEG(filepath.Join(s.directory, formatFileName(imageID)), pixels),
		writeJPEG(filepath.Join(s.directory, formatThumbnailFileName(imageID)), resizeToFit(pixels, maximumThumbnailSide)),
	)
	if err != nil {
		return api.Image{}, fmt.Errorf("write image %s: %w", imageID, err)
	}
	return *DescribeImage(&imageID), nil
}

// resizeToFit never enlarges. JPEG has no alpha channel, so transparent pixels become black.
func resizeToFit(pixels image.Image, maximumSide int) image.Image {
	resized := imaging.Fit(pixels, maximumSide, maximumSide, imaging.CatmullRom)
	opaque := image.NewRGBA(resized.Bounds())
	draw.Draw(opaque, opaque.Bounds(), image.Black, image.Point{}, draw.Src)
	draw.Draw(opaque, opaque.Bounds(), resized, image.Point{}, draw.Over)
	return opaque
}

// writeJPEG renames a complete file to path, because clients cache whatever they read there forever.
func writeJPEG(path string, pixels image.Image) error {
	file, err := os.Create(path + partialFileSuffix)
	if err != nil {
		return err
	}
	if err := errors.Join(jpeg.Encode(file, pixels, &jpeg.Options{Quality: jpegQuality}), file.Sync(), file.Close()); err != nil {
		return err
	}
	return os.Rename(file.Name(), path)
}
