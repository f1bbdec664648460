"""The health check for load balancers and for the app's reachability test."""
