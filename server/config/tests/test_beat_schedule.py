from config import celery_app


def test_every_scheduled_task_is_registered(settings):
    celery_app.loader.import_default_modules()
    task_names = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert task_names - celery_app.tasks.keys() == set()
