package realtime

// PoolSize is one connection for the Publisher and one for the Hub. They get a pool of their own,
// so that stock messages do not queue behind the orders of a ticket release.
const PoolSize = 2
