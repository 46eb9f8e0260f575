import datetime


def create_user_data(user):
    user.daily_records.create(date=datetime.date(2026, 3, 1))
