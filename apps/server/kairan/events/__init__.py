"""Socket.IO events from the server to signed-in devices."""
