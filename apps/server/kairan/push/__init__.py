"""Device registration, private-time muting and delivery of pushes."""
