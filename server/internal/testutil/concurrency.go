package testutil

import (
	"encoding/json"
	"net/http"
	"sync"
	"time"

	"github.com/stretchr/testify/require"

	"nightjar/api"
)

// Success is the key under which CountOutcomes counts the responses that are not refusals.
const Success api.ErrorCode = "SUCCESS"

// SendConcurrently starts requestCount requests at the same moment and returns their responses in order.
func SendConcurrently(requestCount int, sendRequest func(index int) Response) []Response {
	responses := make([]Response, requestCount)
	startSignal := make(chan struct{})
	var waitGroup sync.WaitGroup
	for index := range requestCount {
		waitGroup.Go(func() {
			<-startSignal
			responses[index] = sendRequest(index)
		})
	}
	close(startSignal)
	waitGroup.Wait()
	return responses
}

// CountOutcomes counts responses by error code.
func CountOutcomes(responses []Response) map[api.ErrorCode]int {
	countsByCode := map[api.ErrorCode]int{}
	for _, response := range responses {
		refusal := api.ErrorBody{Code: Success}
		if response.Status >= http.StatusBadRequest {
			_ = json.Unmarshal(response.Body, &refusal) // The client has validated the body.
		}
		countsByCode[refusal.Code]++
	}
	return countsByCode
}

// WaitForBlockedTransaction returns once a transaction of this test's database waits for a row lock
// or an advisory lock.
func (s *Server) WaitForBlockedTransaction() {
	s.t.Helper()
	require.Eventually(s.t, func() bool {
		return s.QueryInt(`SELECT count(*) FROM pg_stat_activity
			WHERE datname = current_database() AND wait_event IN ('transactionid', 'advisory')`) > 0
	}, 5*time.Minute, 10*time.Millisecond)
}
