from django.urls import path

from daily import views

urlpatterns = [
    path("daily-records", views.DailyRecordListView.as_view()),
    path("daily-records/<date>", views.DailyRecordView.as_view()),
]
