# This image has never been built. The tests in cmd/hirfa cover the binary that it holds.
FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY cmd cmd
COPY internal internal
RUN CGO_ENABLED=0 go build -trimpath -o /hirfa ./cmd/hirfa

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /hirfa /hirfa
EXPOSE 8080
ENTRYPOINT ["/hirfa"]
CMD ["serve"]
