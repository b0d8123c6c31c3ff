package realtime

import (
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"nightjar/api"
)

// registry holds the clients of this instance.
type registry struct {
	mutex         sync.Mutex
	clientsByUser map[uuid.UUID][]*client
	isListening   bool
	isClosed      bool
	openClients   sync.WaitGroup
}

// addClient returns false during shutdown. Otherwise, removeClient must follow.
func (r *registry) addClient(newClient *client) bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.isClosed {
		return false
	}
	r.openClients.Add(1)
	r.clientsByUser[newClient.userID] = append(r.clientsByUser[newClient.userID], newClient)
	if r.isListening {
		newClient.queueMessage(readyMessage)
	}
	return true
}

func (r *registry) removeClient(closedClient *client) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	userID := closedClient.userID
	r.clientsByUser[userID] = slices.DeleteFunc(r.clientsByUser[userID], func(c *client) bool { return c == closedClient })
	if len(r.clientsByUser[userID]) == 0 {
		delete(r.clientsByUser, userID)
	}
	r.openClients.Done()
}

// setListening records whether changes arrive. When they start to, every client is told to refetch.
func (r *registry) setListening(isListening bool) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isListening = isListening
	if isListening {
		for c := range r.iterateClients {
			c.queueMessage(readyMessage)
		}
	}
}

// closeClients refuses new clients, closes the current ones and waits for them.
func (r *registry) closeClients() {
	r.mutex.Lock()
	r.isClosed = true
	for c := range r.iterateClients {
		c.requestClose(websocket.CloseGoingAway)
	}
	r.mutex.Unlock()
	r.openClients.Wait()
}

// updateRole tells a client whose role has changed to refetch, because its topics have changed.
func (r *registry) updateRole(c *client, role api.Role) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if c.role != role {
		c.role = role
		c.queueMessage(readyMessage)
	}
}

func (r *registry) listClients() []*client {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Collect(r.iterateClients)
}

func (r *registry) listUserClients(userID uuid.UUID) []*client {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.clientsByUser[userID])
}

func (r *registry) listRoleClients(roles ...api.Role) (clients []*client) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for c := range r.iterateClients {
		if slices.Contains(roles, c.role) {
			clients = append(clients, c)
		}
	}
	return clients
}

// iterateClients requires the caller to hold the mutex.
func (r *registry) iterateClients(yield func(*client) bool) {
	for _, userClients := range r.clientsByUser {
		for _, c := range userClients {
			if !yield(c) {
				return
			}
		}
	}
}
