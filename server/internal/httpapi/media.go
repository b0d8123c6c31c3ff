package httpapi

import (
	"os"
	"path/filepath"

	"github.com/gin-gonic/gin"

	"nightjar/internal/apperror"
	"nightjar/internal/media"
)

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
