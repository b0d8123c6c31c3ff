package main

import (
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"

	"nightjar/api"
	"nightjar/internal/app"
	"nightjar/internal/database"
	"nightjar/internal/mail"
)

// devRoutes serves the routes with which a developer or an end-to-end test arranges the server.
type devRoutes struct {
	instance *app.App
	pool     *pgxpool.Pool
	clock    *offsetClock
	mailer   *consoleMailer
}

type mailboxMessage struct {
	Subject string `json:"subject"`
	Body    string `json:"body"`
	OTPCode string `json:"otpCode"`
}

type clockInput struct {
	AdvanceSeconds int `json:"advanceSeconds" binding:"min=1,max=315360000"`
}

// newDevHandler puts CORS, for the app's browser preview, and the /dev routes in front of the API.
func newDevHandler(routes devRoutes) http.Handler {
	router := gin.New()
	router.Use(routes.setDateHeader, cors.New(cors.Config{
		AllowAllOrigins: true,
		AllowMethods:    []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:    []string{"Authorization", "Content-Type", "Idempotency-Key", "If-None-Match"},
		ExposeHeaders:   []string{"X-Renewed-Token", "Date", "ETag"},
		MaxAge:          time.Hour,
	}))
	router.GET("/dev/mailbox", routes.listMessages)
	router.POST("/dev/users", routes.createUser)
	router.POST("/dev/clock", routes.advanceClock)
	router.POST("/dev/jobs", routes.runJobs)
	router.NoRoute(gin.WrapH(routes.instance.Handler))
	return router
}

// setDateHeader reports the advanced clock, from which the app derives the server's time.
func (r devRoutes) setDateHeader(c *gin.Context) {
	c.Header("Date", r.clock.Now().Format(http.TimeFormat))
}

func (r devRoutes) listMessages(c *gin.Context) {
	email, err := mail.NormalizeAddress("email", c.Query("email"))
	if err != nil {
		abortWithInvalidInput(c, err)
		return
	}
	c.Header("Cache-Control", "no-store")
	c.JSON(http.StatusOK, database.MapRows(r.mailer.ListMessages(email), func(message mail.Message) mailboxMessage {
		return mailboxMessage{Subject: message.Subject, Body: message.Body, OTPCode: message.OTPCode}
	}))
}

func (r devRoutes) advanceClock(c *gin.Context) {
	var input clockInput
	if err := c.ShouldBindJSON(&input); err != nil {
		abortWithInvalidInput(c, err)
		return
	}
	r.clock.Advance(time.Duration(input.AdvanceSeconds) * time.Second)
	r.runJobs(c)
}

func (r devRoutes) runJobs(c *gin.Context) {
	var jobErrors []error
	for _, job := range r.instance.Jobs {
		if err := job.Run(c.Request.Context()); err != nil {
			jobErrors = append(jobErrors, fmt.Errorf("%s: %w", job.Name, err))
		}
	}
	if err := errors.Join(jobErrors...); err != nil {
		abortWithFault(c, err)
		return
	}
	c.JSON(http.StatusOK, gin.H{"serverTime": r.clock.Now()})
}

func abortWithInvalidInput(c *gin.Context, err error) {
	c.AbortWithStatusJSON(http.StatusBadRequest, api.ErrorBody{Code: api.ErrorCodeValidationFailed, Message: err.Error()})
}

func abortWithFault(c *gin.Context, err error) {
	c.AbortWithStatusJSON(http.StatusInternalServerError, api.ErrorBody{Code: api.ErrorCodeInternalError, Message: err.Error()})
}
