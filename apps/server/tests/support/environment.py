import base64

SECRET_KEY = "test-secret-key-of-32-characters"
ENCRYPTION_KEY = base64.b64encode(bytes(range(32))).decode()
