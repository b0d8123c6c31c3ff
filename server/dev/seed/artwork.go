package seed

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
)

func (s *seeder) uploadArtwork(ctx context.Context) error {
	directory := filepath.Join(s.devDirectory, "artwork")
	paths, err := filepath.Glob(filepath.Join(directory, "*.jpg"))
	if err != nil {
		return fmt.Errorf("list images in %s: %w", directory, err)
	}
	var uploads errgroup.Group
	for _, path := range paths {
		imageID := new(uuid.UUID)
		s.imageIDsByName[strings.TrimSuffix(filepath.Base(path), ".jpg")] = imageID
		uploads.Go(func() (err error) {
			*imageID, err = s.uploadImage(ctx, path)
			return err
		})
	}
	return uploads.Wait()
}

func (s *seeder) uploadImage(ctx context.Context, path string) (uuid.UUID, error) {
	file, err := os.Open(path)
	if err != nil {
		return uuid.Nil, err
	}
	defer file.Close()
	image, err := s.services.Media.UploadImage(ctx, file)
	if err != nil {
		return uuid.Nil, fmt.Errorf("upload %s: %w", path, err)
	}
	return image.ID, nil
}

// getImageID returns the artwork for a name: ("dj", "Nuvia Kess") is dj-nuvia-kess.jpg.
func (s *seeder) getImageID(prefix, name string) *uuid.UUID {
	return s.imageIDsByName[prefix+"-"+strings.ReplaceAll(strings.ToLower(name), " ", "-")]
}
