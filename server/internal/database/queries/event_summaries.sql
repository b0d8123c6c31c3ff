-- name: ListEventSummaries :many
SELECT events.id, events.title, events.status, events.flyer_id, events.doors_at, events.starts_at,
    events.ends_at, events.venue_id, venues.name AS venue_name, venues.time_zone
FROM events JOIN venues ON venues.id = events.venue_id
WHERE events.id = ANY(sqlc.arg(ids)::uuid[]);
