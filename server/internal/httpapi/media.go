package httpapi

import (
	"context"
	"errors"
	"io"
	"net/http"
	"os"
	"path/filepath"

	"github.com/gin-gonic/gin"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/media"
)

const uploadFieldName = "file"

func (s *server) UploadImage(c *gin.Context) {
	respond(c, http.StatusCreated, func(ctx context.Context) (api.Image, error) {
		file, err := openUploadedFile(c.Request)
		if err != nil {
			return api.Image{}, err
		}
		return s.Media.UploadImage(ctx, file)
	})
}

// openUploadedFile returns the file part of a multipart body as a stream.
func openUploadedFile(request *http.Request) (io.Reader, error) {
	parts, err := request.MultipartReader()
	if err != nil {
		return nil, newMalformedRequestError(err)
	}
	for {
		part, err := parts.NextRawPart()
		if errors.Is(err, io.EOF) {
			return nil, apperror.NewInvalidField(uploadFieldName, "the multipart body has no such field")
		}
		if err != nil {
			return nil, newMalformedRequestError(err)
		}
		if part.FormName() == uploadFieldName {
			return part, nil
		}
	}
}

// registerMediaFiles serves the stored images, and nothing else in directory.
func registerMediaFiles(router *gin.Engine, directory string) {
	serveFile := func(c *gin.Context) {
		fileName := c.Param("fileName")
		path := filepath.Join(directory, fileName)
		if !media.IsImageFileName(fileName) || !isExistingFile(path) {
			abortWithError(c, apperror.NewNotFound("image"))
			return
		}
		// Each upload gets a new name, so a file never changes.
		c.Header("Cache-Control", "public, max-age=31536000, immutable")
		c.File(path)
	}
	router.GET(media.URLPrefix+"/:fileName", serveFile)
	router.HEAD(media.URLPrefix+"/:fileName", serveFile)
}

func isExistingFile(path string) bool {
	info, err := os.Stat(path)
	return err == nil && info.Mode().IsRegular()
}
