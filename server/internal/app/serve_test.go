package app_test

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/app"
	"nightjar/internal/testutil"
)

// newSecondInstance returns a running test server, and a stopped instance on the same database.
func newSecondInstance(t *testing.T) (server, instance *testutil.Server) {
	t.Helper()
	var dependencies app.Dependencies
	server = testutil.NewServer(t, func(serverDependencies *app.Dependencies) { dependencies = *serverDependencies })
	dependencies.Pool = server.Pool
	instance = new(*server)
	var err error
	instance.App, err = app.New(dependencies)
	require.NoError(t, err)
	return server, instance
}

// startServing runs Serve until ctx ends.
func startServing(ctx context.Context, t *testing.T, instance *testutil.Server) (waitForExit func()) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	instance.URL = "http://" + listener.Addr().String()
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- instance.Serve(ctx, app.ServeOptions{Listener: listener}) }()
	return func() { require.NoError(t, <-serveErrors) }
}

func TestServeFinishesAndAnnouncesRequestThatOverlapsShutdown(t *testing.T) {
	t.Parallel()
	server, instance := newSecondInstance(t)
	ticketTypeID, guest := server.CreateTicketType(server.CreateTonightEvent().ID, 0, 10), server.CreateGuest(0)
	socket := guest.Subscribe()
	ctx, beginShutdown := context.WithCancel(t.Context())
	apiHandler := instance.Handler
	instance.Handler = http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		beginShutdown()
		apiHandler.ServeHTTP(writer, request)
	})
	waitForExit := startServing(ctx, t, instance)

	response := guest.ConnectTo(instance).Post("/orders", api.TicketOrderInput{TicketTypeID: ticketTypeID, Quantity: 1, Method: api.CheckoutMethodWallet})
	waitForExit()

	response.RequireStatus(http.StatusCreated)
	assert.Contains(t, socket.CollectTopics(), api.RealtimeTopicTickets)
}

func TestServeClosesWebSocketsOnShutdown(t *testing.T) {
	t.Parallel()
	server, instance := newSecondInstance(t)
	ctx, beginShutdown := context.WithCancel(t.Context())
	waitForExit := startServing(ctx, t, instance)
	socket := server.CreateGuest(0).ConnectTo(instance).Subscribe()

	beginShutdown()
	waitForExit()

	assert.Equal(t, websocket.CloseGoingAway, socket.WaitForClose())
}
