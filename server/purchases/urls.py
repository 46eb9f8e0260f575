from django.urls import path

from purchases import views

urlpatterns = [
    path("unlocks", views.UnlockListView.as_view()),
    path("unlocks/verify", views.ReceiptVerificationView.as_view()),
]
