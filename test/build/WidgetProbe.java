package com.reactnativeandroidwidget;

import android.content.Context;
import android.content.Intent;
import android.graphics.Bitmap;
import android.net.Uri;
import java.io.FileNotFoundException;
import java.io.IOException;
import widget.Today;

/** Runs one command against the widget's Java. System properties describe the phone. */
public class WidgetProbe {
    public static void main(String[] args) {
        Context context = new Context();
        switch (args[0]) {
            case "start" -> new RNWidgetImageProvider().onCreate();
            case "save" -> System.out.println(save(context, Integer.parseInt(args[1]), args[2]));
            case "keep" -> RNWidgetImageProvider
                .keepOnlyImages(context, Integer.parseInt(args[1]), uriOf(args[2]), uriOf(args[3]));
            case "open" -> System.out.println(open(args[1]));
            case "remove" -> RNWidgetImageProvider.deleteWidgetImages(context, Integer.parseInt(args[1]));
            case "size" -> System.out.println(
                RNWidgetUtil.getWidgetWidth(context, 1) + "x" + RNWidgetUtil.getWidgetHeight(context, 1));
            case "receive" -> new Today().onReceive(context, new Intent(context, Today.class).setAction(args[1]));
            default -> throw new IllegalArgumentException(args[0]);
        }
    }

    private static Uri uriOf(String name) {
        return new Uri.Builder().appendPath(name).build();
    }

    private static String save(Context context, int widgetId, String mode) {
        try {
            return RNWidgetImageProvider.addImage(context, widgetId, mode, new Bitmap()).getLastPathSegment();
        } catch (IOException error) {
            return "failed";
        }
    }

    private static String open(String name) {
        try {
            new RNWidgetImageProvider().openFile(uriOf(name), "r");
            return "served";
        } catch (FileNotFoundException error) {
            return "refused";
        }
    }
}
