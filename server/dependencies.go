//go:build dependencies

// This file keeps the modules of features in progress in go.mod.
package server

import (
	_ "github.com/caarlos0/env/v11"
	_ "github.com/disintegration/imaging"
	_ "github.com/emersion/go-smtp"
	_ "github.com/gin-contrib/cors"
	_ "github.com/gin-contrib/gzip"
	_ "github.com/gorilla/websocket"
	_ "github.com/prometheus/client_golang/prometheus/promhttp"
	_ "github.com/wneessen/go-mail"
	_ "golang.org/x/image/webp"
	_ "golang.org/x/oauth2/jwt"
	_ "golang.org/x/sync/errgroup"
	_ "golang.org/x/time/rate"
	_ "pgregory.net/rapid"
)
