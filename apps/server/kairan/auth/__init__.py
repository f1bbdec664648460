"""Sign-in by e-mail code, tokens, and authentication of requests and sockets."""
