package integration

import (
	"bufio"
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallybox/server/internal/api"
)

// client sends requests with a fixed set of headers.
type client struct {
	test       *testing.T
	baseURL    string
	httpClient *http.Client
	headers    map[string]string
}

type response struct {
	test   *testing.T
	status int
	header http.Header
	body   []byte
}

func (c client) withHeader(name, value string) client {
	headers := map[string]string{}
	maps.Copy(headers, c.headers)
	headers[name] = value
	c.headers = headers
	return c
}

// connectTo returns the same session on another replica.
func (c client) connectTo(other *replica) client {
	c.baseURL = other.baseURL
	return c
}

func (c client) get(path string) response            { return c.send(http.MethodGet, path, nil) }
func (c client) head(path string) response           { return c.send(http.MethodHead, path, nil) }
func (c client) delete(path string) response         { return c.send(http.MethodDelete, path, nil) }
func (c client) post(path string, body any) response { return c.send(http.MethodPost, path, body) }
func (c client) put(path string, body any) response  { return c.send(http.MethodPut, path, body) }

// send may run on any goroutine. A string, []byte or io.Reader is sent as it is, any other body as JSON.
func (c client) send(method, path string, body any) response {
	c.test.Helper()
	result, err := c.trySend(method, path, body)
	assert.NoError(c.test, err, "%s %s", method, path)
	return result
}

func (c client) trySend(method, path string, body any) (response, error) {
	request, err := http.NewRequestWithContext(c.test.Context(), method, c.baseURL+path, encodeBody(body))
	if err != nil {
		return response{test: c.test}, err
	}
	for name, value := range c.headers {
		request.Header.Set(name, value)
	}
	httpResponse, err := c.httpClient.Do(request)
	if err != nil {
		return response{test: c.test}, err
	}
	defer httpResponse.Body.Close()
	return c.readResponse(request, httpResponse)
}

func (c client) readResponse(request *http.Request, httpResponse *http.Response) (response, error) {
	body, err := io.ReadAll(httpResponse.Body)
	result := response{test: c.test, status: httpResponse.StatusCode, header: httpResponse.Header, body: body}
	if err != nil {
		return result, err
	}
	assert.NoError(c.test, validateResponse(request, result), "%s %s departs from openapi.yaml", request.Method, request.URL.Path)
	return result, nil
}

func encodeBody(body any) io.Reader {
	switch body := body.(type) {
	case nil:
		return nil
	case string:
		return strings.NewReader(body)
	case []byte:
		return bytes.NewReader(body)
	case io.Reader:
		return body
	default:
		return bytes.NewReader(encodeJSON(body))
	}
}

func encodeJSON(value any) []byte {
	encoded, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return encoded
}

// rawUpload is a PUT whose body the test writes byte by byte.
type rawUpload struct {
	client     client
	request    *http.Request
	connection *net.TCPConn
}

func (c client) startUpload(path string, contentLength int) rawUpload {
	c.test.Helper()
	request, err := http.NewRequest(http.MethodPut, c.baseURL+path, nil)
	require.NoError(c.test, err)
	connection, err := net.Dial("tcp", request.URL.Host)
	require.NoError(c.test, err)
	c.test.Cleanup(func() { connection.Close() })
	require.NoError(c.test, connection.SetDeadline(time.Now().Add(waitTimeout)))

	upload := rawUpload{client: c, request: request, connection: connection.(*net.TCPConn)}
	upload.write(fmt.Appendf(nil, "PUT %s HTTP/1.1\r\nHost: %s\r\nAuthorization: %s\r\nContent-Length: %d\r\n\r\n",
		path, request.URL.Host, c.headers["Authorization"], contentLength))
	return upload
}

func (u rawUpload) write(data []byte) {
	u.client.test.Helper()
	_, err := u.connection.Write(data)
	require.NoError(u.client.test, err)
}

func (u rawUpload) interrupt() response {
	u.client.test.Helper()
	require.NoError(u.client.test, u.connection.CloseWrite())
	return u.readResponse()
}

func (u rawUpload) readResponse() response {
	u.client.test.Helper()
	httpResponse, err := http.ReadResponse(bufio.NewReader(u.connection), u.request)
	require.NoError(u.client.test, err)
	defer httpResponse.Body.Close()
	result, err := u.client.readResponse(u.request, httpResponse)
	require.NoError(u.client.test, err)
	return result
}

func (r response) requireStatus(expected int) response {
	r.test.Helper()
	require.Equal(r.test, expected, r.status, "body: %.300s", r.body)
	return r
}

// requireError returns the error's message.
func (r response) requireError(expectedStatus int, expectedCode api.ErrorCode) string {
	r.test.Helper()
	actual := decodeJSON[api.Error](r.requireStatus(expectedStatus))
	require.Equal(r.test, expectedCode, actual.Code)
	return actual.Message
}

func (r response) requireNotFound() {
	r.test.Helper()
	r.requireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func decodeJSON[T any](r response) T {
	r.test.Helper()
	var value T
	require.NoError(r.test, json.Unmarshal(r.body, &value))
	return value
}

// countConcurrentStatuses starts requestCount calls of send at once.
func countConcurrentStatuses(requestCount int, send func(index int) response) map[int]int {
	statuses := make([]int, requestCount)
	start := make(chan struct{})
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() {
			<-start
			statuses[index] = send(index).status
		})
	}
	close(start)
	group.Wait()

	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}
