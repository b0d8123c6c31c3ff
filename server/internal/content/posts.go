package content

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/event"
	"nightjar/internal/media"
	"nightjar/internal/pagination"
)

var postConstraintErrors = database.ConstraintErrors{
	"posts_image_exists": media.ErrImageNotFound,
	"posts_event_exists": apperror.NewInvalidField("eventId", "the event does not exist"),
}

// ListPosts returns a page of the published posts, newest first.
func (s *Service) ListPosts(ctx context.Context, encodedCursor *string) (api.PostPage, error) {
	page, err := s.listPosts(ctx, encodedCursor, new(s.clock.Now()))
	page.Items = database.MapRows(page.Items, hideUnpublishedEvent)
	return page, err
}

// ListAdminPosts returns a page of all posts, newest first.
func (s *Service) ListAdminPosts(ctx context.Context, encodedCursor *string) (api.PostPage, error) {
	return s.listPosts(ctx, encodedCursor, nil)
}

// GetPost returns a published post.
func (s *Service) GetPost(ctx context.Context, postID uuid.UUID) (api.Post, error) {
	post, err := s.GetAdminPost(ctx, postID)
	if err != nil {
		return api.Post{}, err
	}
	if post.PublishedAt.After(s.clock.Now()) {
		return api.Post{}, apperror.NewNotFound("post")
	}
	return hideUnpublishedEvent(post), nil
}

// GetAdminPost returns a post, even a scheduled one.
func (s *Service) GetAdminPost(ctx context.Context, postID uuid.UUID) (api.Post, error) {
	row, err := s.db.GetPost(ctx, postID)
	if err != nil {
		return api.Post{}, database.TranslateNoRows(err, "post")
	}
	return describePost(ctx, s.db.Queries, row)
}

// CreatePost stores a new post.
func (s *Service) CreatePost(ctx context.Context, input api.PostInput) (api.Post, error) {
	if err := event.ValidateTime("publishedAt", input.PublishedAt); err != nil {
		return api.Post{}, err
	}
	row, err := s.db.InsertPost(ctx, newPostParams(database.NewID(), input, s.clock.Now()))
	if err != nil {
		return api.Post{}, postConstraintErrors.Translate(err)
	}
	return describePost(ctx, s.db.Queries, row)
}

// UpdatePost replaces a post, unless it has changed since version.
func (s *Service) UpdatePost(ctx context.Context, postID uuid.UUID, version int, input api.PostInput) (api.Post, error) {
	if err := event.ValidateTime("publishedAt", input.PublishedAt); err != nil {
		return api.Post{}, err
	}
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.Post, error) {
		current, err := tx.LockPost(ctx, postID)
		if err != nil {
			return api.Post{}, database.TranslateNoRows(err, "post")
		}
		if err := apperror.RequireVersion(version, current.Version); err != nil {
			return api.Post{}, err
		}
		row, err := tx.UpdatePost(ctx, sqlc.UpdatePostParams(newPostParams(postID, input, current.PublishedAt)))
		if err != nil {
			return api.Post{}, postConstraintErrors.Translate(err)
		}
		return describePost(ctx, tx.Queries, row)
	})
}

// DeletePost deletes a post.
func (s *Service) DeletePost(ctx context.Context, postID uuid.UUID) error {
	_, err := s.db.DeletePost(ctx, postID)
	return database.TranslateNoRows(err, "post")
}

func (s *Service) listPosts(ctx context.Context, encodedCursor *string, publishedUntil *time.Time) (api.PostPage, error) {
	cursor, err := pagination.ParseCursor(encodedCursor, pagination.DescendingStart)
	if err != nil {
		return api.PostPage{}, err
	}
	rows, err := s.db.ListPosts(ctx, sqlc.ListPostsParams{
		PublishedUntil: publishedUntil, CursorTime: cursor.Time(), CursorID: cursor.ID, RowLimit: pagination.QueryLimit,
	})
	if err != nil {
		return api.PostPage{}, fmt.Errorf("list posts: %w", err)
	}
	rows, nextCursor := pagination.SplitPage(rows, func(row sqlc.Post) pagination.Cursor {
		return pagination.NewTimeCursor(row.PublishedAt, row.ID)
	})
	posts, err := describePosts(ctx, s.db.Queries, rows)
	return api.PostPage{Items: posts, NextCursor: nextCursor}, err
}

func describePost(ctx context.Context, queries *sqlc.Queries, row sqlc.Post) (api.Post, error) {
	posts, err := describePosts(ctx, queries, []sqlc.Post{row})
	if err != nil {
		return api.Post{}, err
	}
	return posts[0], nil
}

// describePosts converts rows and adds their linked events, in any status.
func describePosts(ctx context.Context, queries *sqlc.Queries, rows []sqlc.Post) ([]api.Post, error) {
	summariesByID, err := event.GetSummaries(ctx, queries, database.MapRows(rows, getLinkedEventID))
	if err != nil {
		return nil, err
	}
	return database.MapRows(rows, func(row sqlc.Post) api.Post {
		post := api.Post{
			ID:          row.ID,
			Version:     row.Version,
			Title:       row.Title,
			Body:        row.Body,
			Image:       media.DescribeImage(row.ImageID),
			PublishedAt: row.PublishedAt,
		}
		if summary, isLinked := summariesByID[getLinkedEventID(row)]; isLinked {
			post.Event = &summary
		}
		return post
	}), nil
}

// getLinkedEventID returns uuid.Nil for a post without an event.
func getLinkedEventID(row sqlc.Post) uuid.UUID {
	if row.EventID == nil {
		return uuid.Nil
	}
	return *row.EventID
}

func hideUnpublishedEvent(post api.Post) api.Post {
	if post.Event != nil && post.Event.Status != api.EventStatusPublished {
		post.Event = nil
	}
	return post
}

func newPostParams(postID uuid.UUID, input api.PostInput, defaultPublishedAt time.Time) sqlc.InsertPostParams {
	return sqlc.InsertPostParams{
		ID:          postID,
		Title:       strings.TrimSpace(input.Title),
		Body:        strings.TrimSpace(input.Body),
		ImageID:     input.ImageID,
		EventID:     input.EventID,
		PublishedAt: *cmp.Or(input.PublishedAt, &defaultPublishedAt),
	}
}
