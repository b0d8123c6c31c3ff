-- name: LockBookingOfDepositOrder :exec
SELECT 1 FROM vip_bookings WHERE deposit_order_id = $1 FOR NO KEY UPDATE;

-- name: RequestBookingOfDepositOrder :execrows
UPDATE vip_bookings SET status = 'requested'
WHERE vip_bookings.deposit_order_id = $1 AND vip_bookings.status = 'pendingPayment' AND NOT EXISTS (
    SELECT 1 FROM vip_bookings AS confirmed
    WHERE confirmed.event_id = vip_bookings.event_id AND confirmed.area_id = vip_bookings.area_id
        AND confirmed.status IN ('confirmed', 'checkedIn')
);

-- name: CancelBookingOfDepositOrder :exec
UPDATE vip_bookings SET status = 'cancelled' WHERE deposit_order_id = $1 AND status NOT IN ('declined', 'cancelled');
