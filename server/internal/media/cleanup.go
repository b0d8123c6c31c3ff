package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"

	"nightjar/internal/database"
	"nightjar/internal/scheduler"
)

// unusedImageRetention covers a form that is still open, and cached responses that name a replaced image.
const unusedImageRetention = 24 * time.Hour

func (s *Service) deleteUnusedImages(ctx context.Context) error {
	now := s.clock.Now()
	if err := s.db.MarkUsedImages(ctx, now); err != nil {
		return fmt.Errorf("mark used images: %w", err)
	}
	imageIDs, err := s.db.ListUnusedImageIDs(ctx, now.Add(-unusedImageRetention))
	if err != nil {
		return fmt.Errorf("list unused images: %w", err)
	}
	return scheduler.ProcessEach(ctx, "delete image", imageIDs, s.deleteImage)
}

// deleteImage removes the files before it commits, so that a failed removal is retried. A foreign
// key stops it first when the image has just been put to use.
func (s *Service) deleteImage(ctx context.Context, imageID uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(tx *database.Tx) error {
		if err := tx.DeleteImage(ctx, imageID); err != nil {
			return err
		}
		for _, fileName := range []string{formatFileName(imageID), formatThumbnailFileName(imageID)} {
			path := filepath.Join(s.directory, fileName)
			if err := errors.Join(removeIfExists(path), removeIfExists(path+partialFileSuffix)); err != nil {
				return err
			}
		}
		return nil
	})
}

func removeIfExists(path string) error {
	if err := os.Remove(path); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
