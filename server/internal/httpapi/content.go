package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"nightjar/api"
)

func (s *server) ListPosts(c *gin.Context, params api.ListPostsParams) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.PostPage, error) {
		return s.Content.ListPosts(ctx, params.Cursor)
	})
}

func (s *server) GetPost(c *gin.Context, postID uuid.UUID) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.Post, error) {
		return s.Content.GetPost(ctx, postID)
	})
}

func (s *server) ListAdminPosts(c *gin.Context, params api.ListAdminPostsParams) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.PostPage, error) {
		return s.Content.ListAdminPosts(ctx, params.Cursor)
	})
}

func (s *server) GetAdminPost(c *gin.Context, postID uuid.UUID) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.Post, error) {
		return s.Content.GetAdminPost(ctx, postID)
	})
}

func (s *server) CreatePost(c *gin.Context) {
	respondToBody(c, http.StatusCreated, s.Content.CreatePost)
}

func (s *server) UpdatePost(c *gin.Context, postID uuid.UUID, params api.UpdatePostParams) {
	respondToBody(c, http.StatusOK, func(ctx context.Context, input api.PostInput) (api.Post, error) {
		return s.Content.UpdatePost(ctx, postID, params.Version, input)
	})
}

func (s *server) DeletePost(c *gin.Context, postID uuid.UUID) {
	respondNoContent(c, func(ctx context.Context) error { return s.Content.DeletePost(ctx, postID) })
}

func (s *server) ListDjs(c *gin.Context) {
	respond(c, http.StatusOK, s.Content.ListDJs)
}

func (s *server) GetDJ(c *gin.Context, djID uuid.UUID) {
	respond(c, http.StatusOK, func(ctx context.Context) (api.DJProfile, error) {
		return s.Content.GetDJProfile(ctx, djID)
	})
}

func (s *server) CreateDJ(c *gin.Context) {
	respondToBody(c, http.StatusCreated, s.Content.CreateDJ)
}

func (s *server) UpdateDJ(c *gin.Context, djID uuid.UUID, params api.UpdateDJParams) {
	respondToBody(c, http.StatusOK, func(ctx context.Context, input api.DJInput) (api.DJ, error) {
		return s.Content.UpdateDJ(ctx, djID, params.Version, input)
	})
}

func (s *server) DeleteDJ(c *gin.Context, djID uuid.UUID) {
	respondNoContent(c, func(ctx context.Context) error { return s.Content.DeleteDJ(ctx, djID) })
}

func (s *server) ListFAQEntries(c *gin.Context) {
	respond(c, http.StatusOK, s.Content.ListFAQEntries)
}

func (s *server) CreateFAQEntry(c *gin.Context) {
	respondToBody(c, http.StatusCreated, s.Content.CreateFAQEntry)
}

func (s *server) ReorderFAQEntries(c *gin.Context) {
	respondToBody(c, http.StatusOK, s.Content.ReorderFAQEntries)
}

func (s *server) UpdateFAQEntry(c *gin.Context, entryID uuid.UUID, params api.UpdateFAQEntryParams) {
	respondToBody(c, http.StatusOK, func(ctx context.Context, input api.FAQEntryInput) (api.FAQEntry, error) {
		return s.Content.UpdateFAQEntry(ctx, entryID, params.Version, input)
	})
}

func (s *server) DeleteFAQEntry(c *gin.Context, entryID uuid.UUID) {
	respondNoContent(c, func(ctx context.Context) error { return s.Content.DeleteFAQEntry(ctx, entryID) })
}
