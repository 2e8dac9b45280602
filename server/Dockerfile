FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /output/bimmel-server ./cmd/bimmel-server && mkdir /output/data

FROM scratch
COPY --from=build /etc/ssl/certs/ca-certificates.crt /etc/ssl/certs/
COPY --from=build /output/bimmel-server /bimmel-server
COPY --from=build --chown=65534:65534 /output/data /data
ENV LISTEN_ADDRESS=:8080 DATA_DIRECTORY=/data
USER 65534:65534
VOLUME /data
EXPOSE 8080
ENTRYPOINT ["/bimmel-server"]
CMD ["serve"]
