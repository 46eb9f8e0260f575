from journeys.models import ChatMessage, Journey
from journeys.services.undo import filter_linkable_move_ids


def add_messages(journey: Journey, messages: list[ChatMessage]) -> bool:
    """Append the messages that the journey lacks. Return whether there were any."""
    if not messages:
        return False
    stored_messages = journey.messages.filter(pk__in=[message.id for message in messages])
    stored_ids = set(stored_messages.values_list("pk", flat=True))
    new_messages = [message for message in messages if message.id not in stored_ids]
    linkable_ids = filter_linkable_move_ids(journey, [message.move_id for message in new_messages])

    for message in new_messages:
        journey.message_count += 1
        message.journey = journey
        message.seq = journey.message_count
        if message.move_id not in linkable_ids:
            message.move_id = None
    ChatMessage.objects.bulk_create(new_messages)
    return bool(new_messages)
