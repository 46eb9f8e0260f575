from django.dispatch import Signal

# Sent after commit when a user deletes a stored journey.
# Arguments: user_id (UUID), journey_id (UUID), session_id (UUID, or None for a solo journey).
journey_deleted = Signal()
